import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { filterRoster, type RosterFilter, searchRoster } from '../../domain/roster';
import type { RaceWithRoster } from '../../hooks/useRoster';
import { Column } from '../common';
import { AddGuestSheet } from './AddGuestSheet';
import { DisqualifySheet } from './DisqualifySheet';
import { EntryMenuSheet } from './EntryMenuSheet';
import { NoAthletesPanel, NoMatchPanel } from './RosterEmptyStates';
import { RosterFilterChips } from './RosterFilterChips';
import { RosterFooter } from './RosterFooter';
import { RosterList } from './RosterList';

interface RosterContentProps extends RaceWithRoster {
  /** Null while the search field is hidden. */
  searchText: string | null;
  onClearSearch: () => void;
  onRefresh: () => Promise<unknown>;
}

export function RosterContent({
  race,
  entries,
  searchText,
  onClearSearch,
  onRefresh,
}: RosterContentProps): ReactElement {
  const [filter, setFilter] = useState<RosterFilter>('all');
  const [menuBib, setMenuBib] = useState<number | null>(null);
  const [disqualifyBib, setDisqualifyBib] = useState<number | null>(null);
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const deferredSearchText = useDeferredValue(searchText ?? '');
  const matchingEntries = useMemo(
    () => searchRoster(filterRoster(entries, filter), deferredSearchText),
    [entries, filter, deferredSearchText],
  );
  const hasEntries = entries.length > 0;
  const menuEntry = entries.find((entry) => entry.bib === menuBib);
  const disqualifyEntry = entries.find((entry) => entry.bib === disqualifyBib);
  const sheetProps = { raceId: race.id, onSaved: closeEntrySheet, onClose: closeEntrySheet };

  function closeEntrySheet(): void {
    setMenuBib(null);
    setDisqualifyBib(null);
  }

  function showAllEntries(): void {
    setFilter('all');
    onClearSearch();
  }

  // The sheets are outside the list, so that a refresh that moves or unmounts a row keeps them open.
  return (
    <>
      <Column flex={1} gap={8}>
        {hasEntries && <RosterFilterChips entries={entries} value={filter} onChange={setFilter} />}
        <RosterList
          key={filter}
          race={race}
          entries={matchingEntries}
          emptyState={
            hasEntries ? (
              <NoMatchPanel onShowAll={showAllEntries} />
            ) : (
              <NoAthletesPanel raceId={race.id} onAddGuest={() => setIsAddingGuest(true)} />
            )
          }
          onRefresh={onRefresh}
          onOpenMenu={setMenuBib}
          onDisqualify={setDisqualifyBib}
          onAddGuest={() => setIsAddingGuest(true)}
        />
      </Column>
      {hasEntries && searchText === null && <RosterFooter race={race} entries={entries} />}
      {menuEntry && <EntryMenuSheet {...sheetProps} entry={menuEntry} />}
      {disqualifyEntry && <DisqualifySheet {...sheetProps} entry={disqualifyEntry} />}
      {isAddingGuest && <AddGuestSheet race={race} entries={entries} onClose={() => setIsAddingGuest(false)} />}
    </>
  );
}
