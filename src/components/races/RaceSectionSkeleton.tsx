import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '../../theme';
import { Column, ListCard, Row, SkeletonBlock } from '../common';

export function RaceSectionSkeleton({ rowCount }: { rowCount: number }): ReactElement {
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

const styles = StyleSheet.create({
  row: { paddingVertical: 10, paddingHorizontal: space.cardPadding },
});
