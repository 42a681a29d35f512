import { type ReactElement, useMemo } from 'react';

import type { RosterEntry } from '../../api/generated';
import { filterRoster, ROSTER_FILTERS, type RosterFilter } from '../../domain/roster';
import { t } from '../../i18n';
import { ChoiceChips } from '../common';

interface RosterFilterChipsProps {
  entries: RosterEntry[];
  value: RosterFilter;
  onChange: (filter: RosterFilter) => void;
}

/** A status without athletes has no chip, unless it is selected. */
export function RosterFilterChips({ entries, value, onChange }: RosterFilterChipsProps): ReactElement {
  const counts = useMemo(
    () => ROSTER_FILTERS.map((filter) => ({ filter, total: filterRoster(entries, filter).length })),
    [entries],
  );
  const options = counts
    .filter(({ filter, total }) => total > 0 || filter === value)
    .map(({ filter, total }) => ({ value: filter, label: t(`organizer.roster.filters.${filter}`, { total }) }));

  return <ChoiceChips label={t('organizer.roster.filterLabel')} options={options} value={value} onChange={onChange} />;
}
