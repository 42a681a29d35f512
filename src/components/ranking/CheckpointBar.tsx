import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { RankingRow } from '../../api/generated';
import { MAX_SEGMENT_COUNT } from '../../domain/rankingLayout';
import { useTheme } from '../../theme';

interface CheckpointBarProps {
  row: RankingRow;
  checkpointCount: number;
}

/** One segment for each checkpoint after the start: filled when passed, outlined when missed. */
export function CheckpointBar({ row, checkpointCount }: CheckpointBarProps): ReactElement {
  const { colors } = useTheme();
  const segmentCount = checkpointCount - 1;
  const lastOrder = row.lastCheckpointOrder ?? 0;
  const color = row.section === 'finished' ? colors.success : colors.brandStroke;

  function getSegmentStyle(order: number): ViewStyle {
    if (row.missedCheckpointOrders.includes(order)) return { borderWidth: 1, borderColor: colors.brandStroke };
    return { backgroundColor: order <= lastOrder ? color : colors.borderSubtle };
  }

  if (segmentCount > MAX_SEGMENT_COUNT) {
    return (
      <View style={[styles.bar, { backgroundColor: colors.borderSubtle }]}>
        <View style={[styles.bar, { width: `${(100 * lastOrder) / segmentCount}%`, backgroundColor: color }]} />
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, getSegmentStyle(index + 1)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: 58, height: 4, flexDirection: 'row', gap: 2, borderRadius: 2 },
  segment: { flex: 1, borderRadius: 2 },
});
