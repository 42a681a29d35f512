import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme';

export const ROW_GAP = 8;
export const BIB_WIDTH = 40;

const ROW = { padding: 18, textHeight: 38 };
const SECTION_HEADER = { padding: 34, textHeight: 14 };

interface RankingMetrics {
  rowHeight: number;
  sectionHeaderHeight: number;
}

/** Heights follow from the font scale, so that a list of 10,000 rows needs no measuring. */
export function useRankingMetrics(): RankingMetrics {
  const fontScale = Math.max(1, Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE));
  return {
    rowHeight: Math.ceil(ROW.padding + ROW.textHeight * fontScale),
    sectionHeaderHeight: Math.ceil(SECTION_HEADER.padding + SECTION_HEADER.textHeight * fontScale),
  };
}
