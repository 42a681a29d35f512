import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RaceDetail, RankingSection, RankingView } from '../../api/generated';
import { findEmptyPageReason } from '../../domain/rankingLayout';
import type { RankingFilter } from '../../hooks/useRankingPaging';
import type { RankingViewState } from '../../hooks/useRankingView';
import { MAX_COMPACT_FONT_SCALE, space } from '../../theme';
import { MaxFontScaleContext, Separator, StaleDataNotice } from '../common';
import { UnsentRunsNotice } from '../running/UnsentRunsNotice';
import { AthleteRow } from './AthleteRow';
import { RankingFooter } from './RankingFooter';
import { RankingList } from './RankingList';
import { SkeletonRows } from './RankingSkeleton';
import { EmptyRanking, type EmptyReason, RankingError } from './RankingStates';

export type RankingMode = 'live' | 'results';

interface RankingBodyProps {
  race: RaceDetail;
  mode: RankingMode;
  filter: RankingFilter;
  ranking: RankingViewState;
  onShowOverall: () => void;
}

function findEmptyReason(view: RankingView, mode: RankingMode, filter: RankingFilter): EmptyReason | null {
  const { summary, page } = view;
  if (page.totalCount === 0 || filter.search) return findEmptyPageReason(view, filter.search);
  const hasResult = page.sectionCounts.onCourse + page.sectionCounts.notStarted < page.totalCount;
  return mode === 'results' && summary.status !== 'closed' && !hasResult ? 'noFinishers' : null;
}

function listUntitledSections({ summary }: RankingView, mode: RankingMode): RankingSection[] {
  if (mode === 'results') return ['finished'];
  const isStartList = summary.status === 'open' && summary.sectionCounts.notStarted === summary.athleteCount;
  return isStartList ? ['notStarted'] : ['finished', 'onCourse'];
}

/** Everything under the filters: the list with the pinned row, or its loading, empty or error state. */
export function RankingBody({ race, mode, filter, ranking, onShowOverall }: RankingBodyProps): ReactElement {
  const { view, error } = ranking;
  if (!view && error) return <RankingError {...ranking} />;
  if (!view) return <SkeletonRows />;

  const emptyReason = findEmptyReason(view, mode, filter);
  const finisherCount = view.page.sectionCounts.finished;
  const hasPodium = mode === 'results' && !filter.search && finisherCount > 0;
  const footer = <RankingFooter race={race} categoryId={filter.categoryId} finisherCount={finisherCount} />;
  return (
    <>
      <View style={styles.notices}>
        <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
          <StaleDataNotice error={error} />
          <UnsentRunsNotice />
        </MaxFontScaleContext>
      </View>
      {emptyReason ? (
        <EmptyRanking
          raceId={race.id}
          reason={emptyReason}
          onShowOverall={filter.categoryId ? onShowOverall : undefined}
          onRefresh={ranking.refetch}
        />
      ) : (
        <RankingList
          key={ranking.filterKey}
          race={race}
          page={view.page}
          hasPodium={hasPodium}
          untitledSections={listUntitledSections(view, mode)}
          footer={hasPodium ? footer : null}
          onOffsetChange={ranking.setOffset}
          onRefresh={ranking.refetch}
        />
      )}
      {/* During a search, the keyboard leaves room for only a few rows. */}
      {view.pinnedRow && !emptyReason && !filter.search && (
        <>
          <Separator />
          <AthleteRow race={race} row={view.pinnedRow} isPinned />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 8, paddingHorizontal: space.gutter },
});
