import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WeekTotals } from '../../api/generated';
import { calculatePaceGainS } from '../../domain/weeklyChart';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { AppText, Icon, Row } from '../common';

const TREND_STYLES = {
  faster: { icon: 'caret-up', color: 'success' },
  slower: { icon: 'caret-down', color: 'textMuted' },
  same: { icon: 'remove', color: 'textMuted' },
} as const;

function classifyTrend(gainS: number): keyof typeof TREND_STYLES {
  if (gainS === 0) return 'same';
  return gainS > 0 ? 'faster' : 'slower';
}

interface PaceTrendProps {
  week: WeekTotals;
  previousWeek: WeekTotals;
  isCurrentWeek: boolean;
}

/** Compares two weeks. It renders nothing unless both have a pace. */
export function PaceTrend({ week, previousWeek, isCurrentWeek }: PaceTrendProps): ReactElement | null {
  const gainS = calculatePaceGainS(week, previousWeek, useUnits());
  if (gainS === null) return null;

  const trend = classifyTrend(gainS);
  const { icon, color } = TREND_STYLES[trend];
  const reference = t(isCurrentWeek ? 'progress.chart.lastWeek' : 'progress.chart.previousWeek');
  return (
    <Row gap={4} style={styles.shrinkable}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.shrinkable}>
        {t(`progress.chart.${trend}`, { seconds: Math.abs(gainS), reference })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
