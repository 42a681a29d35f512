import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TextVariant } from '../../theme';
import { AppText, Column, type Metric, Row } from '../common';

interface ChartFigureProps extends Metric {
  variant: TextVariant;
  align?: 'flex-start' | 'flex-end';
}

/** A value under its label, above a plot. */
export function ChartFigure({ label, value, unit, variant, align }: ChartFigureProps): ReactElement {
  return (
    <Column accessible aria-label={[label, value, unit].join(' ').trim()} align={align}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <Column justify="center" style={styles.value}>
        <Row align="baseline" gap={4}>
          <AppText variant={variant}>{value}</AppText>
          {unit ? (
            <AppText variant={variant === 'metricLg' ? 'bodyStrong' : 'caption'} color="textMuted">
              {unit}
            </AppText>
          ) : null}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1 } });
