import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

const FIT_LENGTHS = { metricMd: 7, metricSm: 10 };

export interface Metric {
  label: string;
  value: string;
  unit?: string;
}

interface MetricRowProps {
  metrics: Metric[];
  variant?: keyof typeof FIT_LENGTHS;
}

/** Equal centered cells, each a value over its label. Put it in a ListCard. */
export function MetricRow({ metrics, variant = 'metricMd' }: MetricRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Row style={[styles.row, hasLargeText && styles.stacked]}>
      {metrics.map(({ label, value, unit }, index) => (
        <Fragment key={label}>
          {index > 0 && !hasLargeText && <View style={styles.separator} />}
          <Column
            flex={hasLargeText ? undefined : 1}
            accessible
            aria-label={[label, value, unit].join(' ').trim()}
            style={styles.cell}
          >
            <Row align="baseline" justify="center" style={styles.value}>
              <AppText variant={variant} fitLength={FIT_LENGTHS[variant]}>
                {value}
              </AppText>
              {unit ? (
                <AppText variant="caption" color="textMuted">
                  {unit}
                </AppText>
              ) : null}
            </Row>
            <AppText variant="label" color="textMuted" align="center">
              {label}
            </AppText>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: 12 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 12 },
  cell: { paddingHorizontal: 4 },
  value: { flexWrap: 'wrap', columnGap: 4 },
  separator: { width: 1, height: 36, backgroundColor: colors.borderSubtle },
}));
