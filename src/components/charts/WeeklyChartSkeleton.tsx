import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '../../theme';
import { Card, Column, Row, SkeletonBlock } from '../common';

const BAR_HEIGHTS = [40, 56, 48, 68, 36, 60, 72, 52, 80, 64, 88, 76];

function FigureSkeleton(): ReactElement {
  return (
    <Column gap={8}>
      <SkeletonBlock width={128} height={12} />
      <SkeletonBlock width={88} height={32} borderRadius={radius.tag} />
    </Column>
  );
}

export function WeeklyChartSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <FigureSkeleton />
      <Row align="flex-end" justify="space-between">
        {BAR_HEIGHTS.map((height) => (
          <SkeletonBlock key={height} width={16} height={height} borderRadius={radius.tag} />
        ))}
      </Row>
      <FigureSkeleton />
      <SkeletonBlock height={72} borderRadius={radius.control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 372, justifyContent: 'space-between' },
});
