import { type ReactElement, useEffect, useState } from 'react';
import { type ListRenderItemInfo, type NativeScrollEvent, View, VirtualizedList } from 'react-native';

import type { RaceDetail, RankingPage, RankingRow, RankingSection } from '../../api/generated';
import { calculatePageOffset, listSectionStarts } from '../../domain/rankingLayout';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { PAGE_DEBOUNCE_MS } from '../../hooks/useRankingPaging';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { t } from '../../i18n';
import { createThemedStyles, space } from '../../theme';
import { AppText } from '../common';
import { AthleteRow } from './AthleteRow';
import { ColumnHeader } from './ColumnHeader';
import { useRankingMetrics } from './rankingMetrics';
import { SkeletonRow } from './RankingSkeleton';
import { PODIUM_ROW_COUNT, ResultsPodium } from './ResultsPodium';
import { RowTransition } from './RowTransition';

const INITIAL_ROW_COUNT = 14;
const RENDERED_SCREEN_COUNT = 5;

interface RankingListProps {
  race: RaceDetail;
  page: RankingPage;
  /** Puts the first finishers on a podium. */
  hasPodium: boolean;
  /** The sections that have no header. */
  untitledSections: RankingSection[];
  footer: ReactElement | null;
  onOffsetChange: (offset: number) => void;
  onRefresh: () => Promise<unknown>;
}

interface ListItem {
  rowIndex: number;
  /** Undefined outside the loaded page. */
  row: RankingRow | undefined;
}

/** Scrolls through the whole ranking while holding one page of it. Other rows are skeletons until their page loads. */
export function RankingList(props: RankingListProps): ReactElement {
  const { race, page, hasPodium, untitledSections, footer, onOffsetChange, onRefresh } = props;
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const { rowHeight, sectionHeaderHeight } = useRankingMetrics();
  const { height: headerHeight, onLayout: onHeaderLayout } = useLayoutSize();
  const [visiblePageOffset, setVisiblePageOffset] = useState(0);
  const pageOffset = useDebouncedValue(visiblePageOffset, PAGE_DEBOUNCE_MS);
  useEffect(() => onOffsetChange(pageOffset), [onOffsetChange, pageOffset]);

  const podiumRowCount = hasPodium ? Math.min(PODIUM_ROW_COUNT, page.sectionCounts.finished) : 0;
  const podiumRows = page.offset === 0 ? page.rows.slice(0, podiumRowCount) : [];
  const sectionStarts = listSectionStarts(page.sectionCounts).filter(
    ({ section }) => !untitledSections.includes(section),
  );

  function getItem(index: number): ListItem {
    const rowIndex = podiumRowCount + index;
    return { rowIndex, row: page.rows[rowIndex - page.offset] };
  }

  /** An item includes the section header above its row. */
  function getItemOffsetY(index: number): number {
    const headerCount = sectionStarts.filter(({ rowIndex }) => rowIndex < podiumRowCount + index).length;
    return index * rowHeight + headerCount * sectionHeaderHeight;
  }

  function handleScroll({ contentOffset }: NativeScrollEvent): void {
    const firstVisibleIndex = podiumRowCount + (contentOffset.y - headerHeight) / rowHeight;
    setVisiblePageOffset(calculatePageOffset(firstVisibleIndex, page.totalCount));
  }

  function renderItem({ item: { row, rowIndex }, index }: ListRenderItemInfo<ListItem>): ReactElement {
    const sectionStart = sectionStarts.find((start) => start.rowIndex === rowIndex);
    return (
      <>
        {sectionStart && (
          <View style={[styles.sectionHeader, { height: sectionHeaderHeight }]}>
            <AppText role="heading" variant="label" color="textMuted">
              {t(`ranking.sections.${sectionStart.section}`)}
            </AppText>
          </View>
        )}
        <RowTransition offsetY={getItemOffsetY(index + 1) - rowHeight}>
          {row ? <AthleteRow race={race} row={row} /> : <SkeletonRow index={rowIndex} />}
        </RowTransition>
      </>
    );
  }

  return (
    <VirtualizedList<ListItem>
      data={page}
      getItemCount={() => page.totalCount - podiumRowCount}
      getItem={(_, index) => getItem(index)}
      getItemLayout={(_, index) => ({
        index,
        offset: headerHeight + getItemOffsetY(index),
        length: getItemOffsetY(index + 1) - getItemOffsetY(index),
      })}
      keyExtractor={({ row, rowIndex }) => (row ? `bib-${row.bib}` : `index-${rowIndex}`)}
      renderItem={renderItem}
      ListHeaderComponent={
        // Later pages have no podium rows, and a shorter header would shift the list.
        <View onLayout={onHeaderLayout} style={page.offset > 0 && { minHeight: headerHeight }}>
          {podiumRowCount > 0 ? <ResultsPodium race={race} rows={podiumRows} /> : <ColumnHeader />}
        </View>
      }
      ListFooterComponent={footer}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      onScroll={(event) => handleScroll(event.nativeEvent)}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  sectionHeader: {
    justifyContent: 'flex-end',
    paddingBottom: 8,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.borderSubtle,
  },
}));
