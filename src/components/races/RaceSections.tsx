import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { RaceSummary } from '../../api/generated';
import { selectFeaturedRace } from '../../domain/raceEntry';
import type { Pagination, RaceLists } from '../../hooks/useRaceLists';
import { t } from '../../i18n';
import { ActionButton, IconDisc, ListCard, ListRow, SectionHeader } from '../common';
import { RaceFeatureCard } from './RaceFeatureCard';
import { RaceRow } from './RaceRow';

// Keeps the user's own sections near the top when many races are open.
const COLLAPSED_OPEN_RACE_COUNT = 3;

interface RaceSectionProps {
  title: string;
  races: RaceSummary[];
  nowMs: number;
  hasCount?: boolean;
  /** The element of `races` that leads as a feature card. */
  featuredRace?: RaceSummary;
  /** Shown under the last row. */
  children?: ReactNode;
}

/** Renders nothing when `races` is empty. */
export function RaceSection({
  title,
  races,
  nowMs,
  hasCount,
  featuredRace,
  children,
}: RaceSectionProps): ReactElement | null {
  if (races.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={title}
        caption={hasCount ? t('races.list.raceCount', { count: races.length }) : undefined}
      />
      <ListCard>
        {featuredRace && <RaceFeatureCard race={featuredRace} nowMs={nowMs} />}
        {races.map((race) => race !== featuredRace && <RaceRow key={race.id} race={race} nowMs={nowMs} />)}
        {children}
      </ListCard>
    </>
  );
}

interface RaceSectionsProps {
  lists: RaceLists;
  pastPagination: Pagination;
  nowMs: number;
}

export function RaceSections({ lists, pastPagination, nowMs }: RaceSectionsProps): ReactElement {
  const navigation = useNavigation();
  const [isOpenListExpanded, setIsOpenListExpanded] = useState(false);
  const openRaces = isOpenListExpanded ? lists.open : lists.open.slice(0, COLLAPSED_OPEN_RACE_COUNT);

  return (
    <>
      {lists.registered.length === 0 && (
        <ListCard>
          <ListRow
            title={t('common.joinByCode')}
            subtitle={t('races.join.message')}
            leading={<IconDisc icon="keypad-outline" tone="brand" size={48} />}
            accessibilityLabel={t('common.joinByCode')}
            onPress={() => navigation.navigate('JoinRace')}
          />
        </ListCard>
      )}
      <RaceSection
        hasCount
        title={t('races.list.registered')}
        races={lists.registered}
        featuredRace={selectFeaturedRace(lists.registered, nowMs)}
        nowMs={nowMs}
      />
      <RaceSection title={t('races.list.open')} races={openRaces} nowMs={nowMs}>
        {openRaces.length < lists.open.length && (
          <ActionButton
            variant="text"
            label={t('races.list.showMoreOpen')}
            onPress={() => setIsOpenListExpanded(true)}
          />
        )}
      </RaceSection>
      <RaceSection title={t('races.list.organized')} races={lists.organized} nowMs={nowMs} />
      <RaceSection title={t('races.list.past')} races={lists.past} nowMs={nowMs}>
        {pastPagination.hasNextPage && (
          <ActionButton
            variant="text"
            label={t('races.list.showMorePast')}
            isBusy={pastPagination.isFetchingNextPage}
            onPress={pastPagination.fetchNextPage}
          />
        )}
      </RaceSection>
    </>
  );
}
