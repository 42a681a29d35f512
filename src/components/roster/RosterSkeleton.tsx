import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '../../theme';
import { Column, ListCard, Row, SkeletonBlock } from '../common';

const CHIP_WIDTHS = [64, 104, 96];
const ROW_COUNT = 8;

export function RosterSkeleton(): ReactElement {
  return (
    <>
      <Row gap={8}>
        {CHIP_WIDTHS.map((width) => (
          <SkeletonBlock key={width} height={36} width={width} />
        ))}
      </Row>
      <SkeletonBlock height={26} width={96} />
      <ListCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Row key={index} gap={10} style={styles.row}>
            <SkeletonBlock height={28} width={40} borderRadius={radius.tag} />
            <Column flex={1} gap={6}>
              <SkeletonBlock height={14} width="70%" />
              <SkeletonBlock height={10} width="45%" />
            </Column>
            <SkeletonBlock height={22} width={68} borderRadius={radius.tag} />
          </Row>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { height: 59, paddingHorizontal: space.cardPadding },
});
