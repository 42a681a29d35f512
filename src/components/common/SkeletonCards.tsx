import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '../../theme';
import { Card, ListCard } from './Card';
import { Column, Row } from './Layout';
import { SkeletonBlock } from './Skeleton';

const METRIC_COUNT = 3;

/** A section title over a list of rows. */
export function SkeletonSection({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <>
      <SkeletonBlock width={112} height={22} borderRadius={radius.tag} />
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap={12} style={styles.row}>
            <SkeletonBlock width={48} height={48} borderRadius={radius.control} />
            <Column flex={1} gap={8}>
              <SkeletonBlock width="70%" height={14} />
              <SkeletonBlock width="45%" height={12} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </>
  );
}

/** A card with a title, a large numeral and a caption. */
export function SkeletonHeadlineCard({ height }: { height: number }): ReactElement {
  return (
    <Card style={[styles.headlineCard, { height }]}>
      <SkeletonBlock width="45%" height={16} />
      <SkeletonBlock width="60%" height={height / 3} borderRadius={radius.control} />
      <SkeletonBlock height={12} />
    </Card>
  );
}

export function SkeletonMetricCard(): ReactElement {
  return (
    <Card>
      <Row>
        {Array.from({ length: METRIC_COUNT }, (_, index) => (
          <Column key={index} flex={1} gap={6} align="center">
            <SkeletonBlock width={68} height={22} borderRadius={radius.tag} />
            <SkeletonBlock width={48} height={10} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, paddingHorizontal: space.cardPadding },
  headlineCard: { justifyContent: 'space-between', padding: 20, borderRadius: radius.panel },
});
