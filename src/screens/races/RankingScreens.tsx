/** Live ranking and Results show one ranking, in two modes. */
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { RaceDetail } from '../../api/generated';
import { ErrorPanel, IconButton, Screen, ScreenScroll, TopBar } from '../../components/common';
import { RankingBody, type RankingMode } from '../../components/ranking/RankingBody';
import { RankingFilters } from '../../components/ranking/RankingFilters';
import { SkeletonChips, SkeletonRows, SkeletonStatusLine } from '../../components/ranking/RankingSkeleton';
import { LiveStatusLine, ResultsStatusLine } from '../../components/ranking/RankingStatusLine';
import { joinDetails } from '../../domain/format';
import { SEARCH_DEBOUNCE_MS } from '../../domain/search';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRace } from '../../hooks/useRace';
import { useRankingView } from '../../hooks/useRankingView';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';

function RaceRanking({ race, mode }: { race: RaceDetail; mode: RankingMode }): ReactElement {
  const navigation = useNavigation();
  const [selectedCategoryId, setSelectedCategoryId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const filter = {
    // The organizer can remove the selected category.
    categoryId: race.categories.find(({ id }) => id === selectedCategoryId)?.id,
    search: useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS),
  };
  const ranking = useRankingView(race, filter);
  const { summary } = ranking;
  const hasLoadFailed = !summary && ranking.error !== null;
  const finishersText = summary && t('ranking.counts.finishers', { count: summary.sectionCounts.finished });

  return (
    <Screen>
      <TopBar
        title={t(`ranking.titles.${mode}`)}
        subtitle={joinDetails(race.name, mode === 'results' && finishersText)}
        trailing={
          <IconButton
            icon="share-outline"
            label={t('races.share.title')}
            onPress={() => navigation.navigate('ShareRace', { raceId: race.id })}
          />
        }
      />
      {!summary && !hasLoadFailed && <SkeletonStatusLine />}
      {summary && mode === 'live' && (
        <LiveStatusLine race={race} summary={summary} receivedAtMs={ranking.receivedAtMs} />
      )}
      {summary && mode === 'results' && <ResultsStatusLine summary={summary} raceId={race.id} />}
      {!hasLoadFailed && (
        <RankingFilters
          categories={race.categories}
          categoryId={filter.categoryId}
          searchText={searchText}
          onCategoryChange={setSelectedCategoryId}
          onSearchTextChange={setSearchText}
        />
      )}
      <RankingBody
        race={race}
        mode={mode}
        filter={filter}
        ranking={ranking}
        onShowOverall={() => setSelectedCategoryId(undefined)}
      />
    </Screen>
  );
}

function RankingScreen({ raceId, mode }: { raceId: string; mode: RankingMode }): ReactElement {
  const { data: race, error, isFetching, refetch } = useRace(raceId);
  if (race) return <RaceRanking key={race.id} race={race} mode={mode} />;
  return (
    <Screen>
      <TopBar title={t(`ranking.titles.${mode}`)} />
      {error ? (
        <ScreenScroll>
          <ErrorPanel title={t('ranking.loadFailed')} error={error} isRetrying={isFetching} onRetry={refetch} />
        </ScreenScroll>
      ) : (
        <>
          <SkeletonStatusLine />
          <SkeletonChips />
          <SkeletonRows />
        </>
      )}
    </Screen>
  );
}

export function LiveRankingScreen({ route }: StackScreenProps<'LiveRanking'>): ReactElement {
  return <RankingScreen raceId={route.params.raceId} mode="live" />;
}

export function ResultsScreen({ route }: StackScreenProps<'Results'>): ReactElement {
  return <RankingScreen raceId={route.params.raceId} mode="results" />;
}
