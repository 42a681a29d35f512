import { useEffect, useState } from 'react';

import type { PublicRace, Units } from '../../src/api/generated';
import { MAX_SEARCH_LENGTH, SEARCH_DEBOUNCE_MS } from '../../src/domain/search';
import { useDebouncedValue } from '../../src/hooks/useDebouncedValue';
import type { RankingFilter } from '../../src/hooks/useRankingPaging';

const BIB_PATTERN = /^\d{1,9}$/;

export interface ViewOptions {
  /** `filter.search` is `searchText`, trimmed and debounced. */
  filter: RankingFilter;
  searchText: string;
  units: Units;
  /** The athlete whose splits are open. */
  selectedBib: number | undefined;
  setCategoryId: (categoryId: string | undefined) => void;
  setSearchText: (searchText: string) => void;
  setUnits: (units: Units) => void;
  setSelectedBib: (bib: number | undefined) => void;
}

function readParameter(name: string): string {
  return new URLSearchParams(location.search).get(name) ?? '';
}

function parseBib(text: string): number | undefined {
  return BIB_PATTERN.test(text) ? Number(text) : undefined;
}

/** Replaces the URL's query with the parameters that have a value. */
function writeParameters(parameters: Record<string, string | undefined>): void {
  const url = new URL(location.pathname, location.origin);
  for (const [name, value] of Object.entries(parameters)) {
    if (value) url.searchParams.set(name, value);
  }
  history.replaceState(null, '', url);
}

/** Holds the spectator's choices and mirrors them in the URL, so that a reload or a shared link restores them. */
export function useViewOptions(race: PublicRace): ViewOptions {
  const [requestedCategoryId, setCategoryId] = useState<string | undefined>(() => readParameter('category'));
  const [searchText, setSearchText] = useState(() => [...readParameter('search')].slice(0, MAX_SEARCH_LENGTH).join(''));
  const [units, setUnits] = useState<Units>(() => (readParameter('units') === 'mi' ? 'mi' : 'km'));
  const [selectedBib, setSelectedBib] = useState(() => parseBib(readParameter('bib')));

  const categoryId = race.categories.find(({ id }) => id === requestedCategoryId)?.id;
  const search = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);

  useEffect(() => {
    writeParameters({
      category: categoryId,
      search,
      units: units === 'km' ? undefined : units,
      bib: selectedBib?.toString(),
    });
  }, [categoryId, search, units, selectedBib]);

  const filter = { categoryId, search };
  return { filter, searchText, units, selectedBib, setCategoryId, setSearchText, setUnits, setSelectedBib };
}
