import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LegPace } from '../../domain/athleteSplits';
import { formatPaceValue, formatPaceWithUnit } from '../../domain/format';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatDistanceMark } from '../../i18n/labels';
import { createThemedStyles, radius } from '../../theme';
import { AppText, Card, Column, Row, SectionHeader } from '../common';

const SLOWEST_BAR_PERCENT = 60;
// Paces within this range get similar bars, so that an even run looks even.
const MIN_PACE_RANGE_S = 20;

/** The Splits section: one bar per split, where longer is faster. It renders nothing without splits. */
export function SplitList({ legs }: { legs: LegPace[] }): ReactElement | null {
  const styles = useStyles();
  const units = useUnits();
  if (legs.length === 0) return null;

  const splits = legs.map(({ endDistanceM, paceSPerKm }) => ({
    label: formatDistanceMark(endDistanceM, units),
    paceSPerKm,
  }));
  const paces = splits.map((split) => split.paceSPerKm);
  const fastestPace = Math.min(...paces);
  const paceRange = Math.max(MIN_PACE_RANGE_S, Math.max(...paces) - fastestPace);
  const fastestIndex = splits.length > 1 ? paces.indexOf(fastestPace) : null;
  const labelWidth = 8 + 7 * Math.max(...splits.map((split) => split.label.length));

  return (
    <>
      <SectionHeader title={t('common.splits.title')} caption={t('common.splits.unit', { units })} />
      <Card style={styles.card}>
        {splits.map(({ label, paceSPerKm }, index) => {
          const isFastest = index === fastestIndex;
          const percent = 100 - ((100 - SLOWEST_BAR_PERCENT) * (paceSPerKm - fastestPace)) / paceRange;
          return (
            <Row
              key={index}
              gap={10}
              accessible
              aria-label={`${label}, ${formatPaceWithUnit(paceSPerKm, units)}`}
              style={styles.row}
            >
              <AppText variant="captionStrong" color="textMuted" style={{ minWidth: labelWidth }}>
                {label}
              </AppText>
              <Column flex={1}>
                <View style={[styles.bar, !isFastest && styles.slowerBar, { width: `${percent}%` }]}>
                  {isFastest && (
                    <AppText variant="footnote" color="onBrand">
                      {t('common.splits.fastest')}
                    </AppText>
                  )}
                </View>
              </Column>
              <AppText
                variant="metricSm"
                color={isFastest ? 'brandText' : 'textPrimary'}
                align="right"
                style={styles.pace}
              >
                {formatPaceValue(paceSPerKm, units)}
              </AppText>
            </Row>
          );
        })}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 10 },
  row: { minHeight: 28 },
  bar: {
    minHeight: 18,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: radius.tag,
    backgroundColor: colors.brand,
  },
  slowerBar: { opacity: 0.3 },
  pace: { minWidth: 48 },
}));
