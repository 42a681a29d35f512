import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { RankingRow } from '../../api/generated';
import { calculateCheckpointProgress, type SegmentState } from '../../domain/rankingRow';
import { useTheme } from '../../theme';

interface CheckpointBarProps {
  row: RankingRow;
  checkpointCount: number;
}

export function CheckpointBar({ row, checkpointCount }: CheckpointBarProps): ReactElement {
  const { colors } = useTheme();
  const { passedPercent, segmentStates } = calculateCheckpointProgress(row, checkpointCount);
  const stateStyles: Record<SegmentState, ViewStyle> = {
    passed: { backgroundColor: row.section === 'finished' ? colors.success : colors.brandStroke },
    missed: { borderWidth: 1, borderColor: colors.brandStroke },
    later: { backgroundColor: colors.borderSubtle },
  };

  if (!segmentStates) {
    return (
      <View style={[styles.bar, stateStyles.later]}>
        <View style={[styles.bar, stateStyles.passed, { width: `${passedPercent}%` }]} />
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      {segmentStates.map((state, index) => (
        <View key={index} style={[styles.segment, stateStyles[state]]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: 58, height: 4, flexDirection: 'row', gap: 2, borderRadius: 2 },
  segment: { flex: 1, borderRadius: 2 },
});
