import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import { createThemedStyles, radius, space } from '../../theme';
import { Column, Row, SkeletonBlock, SkeletonGroup } from '../common';
import { ColumnHeader } from './ColumnHeader';
import { POSITION_WIDTH } from './PositionPlate';
import { BIB_WIDTH, ROW_GAP, useRankingMetrics } from './rankingMetrics';

const SKELETON_ROW_COUNT = 10;
const OPACITY_STEP = 0.07;
const NAME_WIDTHS: DimensionValue[] = ['70%', '86%', '62%', '78%'];
const CHIP_WIDTHS = [72, 76, 80, 64];

export function SkeletonRow({ index }: { index: number }): ReactElement {
  return (
    <Row gap={ROW_GAP} style={[useStyles().row, { height: useRankingMetrics().rowHeight }]}>
      <SkeletonBlock width={POSITION_WIDTH} height={28} borderRadius={radius.tag} />
      <SkeletonBlock width={BIB_WIDTH} height={28} borderRadius={radius.tag} />
      <Column flex={1} gap={8}>
        <SkeletonBlock width={NAME_WIDTHS[index % NAME_WIDTHS.length]} height={14} />
        <SkeletonBlock width="92%" height={8} />
      </Column>
      <Column align="flex-end" gap={6}>
        <SkeletonBlock width={48} height={18} borderRadius={radius.tag} />
        <SkeletonBlock width={40} height={8} />
      </Column>
    </Row>
  );
}

export function SkeletonRows(): ReactElement {
  return (
    <Column flex={1} style={useStyles().clipped}>
      <ColumnHeader />
      <SkeletonGroup gap={0}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Column key={index} style={{ opacity: 1 - index * OPACITY_STEP }}>
            <SkeletonRow index={index} />
          </Column>
        ))}
      </SkeletonGroup>
    </Column>
  );
}

export function SkeletonStatusLine(): ReactElement {
  return (
    <Row justify="space-between" style={useStyles().line}>
      <SkeletonBlock width={200} height={22} borderRadius={radius.tag} />
      <SkeletonBlock width={48} height={12} />
    </Row>
  );
}

export function SkeletonChips(): ReactElement {
  return (
    <Row gap={ROW_GAP} style={useStyles().chips}>
      {CHIP_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={36} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: space.gutter, borderBottomWidth: 1, borderColor: colors.borderSubtle },
  line: { paddingHorizontal: space.gutter, paddingVertical: 4 },
  chips: { paddingHorizontal: space.gutter, paddingVertical: 8 },
  clipped: { overflow: 'hidden' },
}));
