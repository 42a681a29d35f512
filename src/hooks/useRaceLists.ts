import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { listPastRaces, type RaceSummary } from '../api/generated';
import { listOpenRacesOptions, listPastRacesInfiniteQueryKey } from '../api/generated/@tanstack/react-query.gen';
import { useMyRaces } from './useMyRaces';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export interface RaceLists {
  registered: RaceSummary[];
  open: RaceSummary[];
  organized: RaceSummary[];
  past: RaceSummary[];
}

export interface Pagination {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface RaceListsQuery {
  data: RaceLists | undefined;
  isEmpty: boolean;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  pastPagination: Pagination;
}

/** Combines the three queries of the Races tab into one. */
export function useRaceLists(): RaceListsQuery {
  const myQuery = useMyRaces();
  const openQuery = useQuery(listOpenRacesOptions());
  const pastQuery = useInfiniteQuery({
    queryKey: listPastRacesInfiniteQueryKey(),
    queryFn: async ({ pageParam: offset, signal }) => (await listPastRaces({ query: { offset }, signal })).data,
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
  });
  useRefetchOnFocus(myQuery.refetch);
  useRefetchOnFocus(openQuery.refetch);
  useRefetchOnFocus(pastQuery.refetch);

  const queries = [myQuery, openQuery, pastQuery];
  const lists = {
    registered: myQuery.data?.registered.filter(({ status }) => status !== 'closed') ?? [],
    open: openQuery.data ?? [],
    organized: myQuery.data?.organized ?? [],
    past: pastQuery.data?.pages.flatMap(({ items }) => items) ?? [],
  };
  const isEmpty = Object.values(lists).every((races) => races.length === 0);
  // Without this, the empty state would flash before the last query returns.
  const isAwaitingFirstRace = isEmpty && queries.some(({ isFetched }) => !isFetched);

  return {
    data: myQuery.data && !isAwaitingFirstRace ? lists : undefined,
    isEmpty,
    error: myQuery.error ?? openQuery.error ?? pastQuery.error,
    isFetching: myQuery.isFetching,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
    pastPagination: pastQuery,
  };
}
