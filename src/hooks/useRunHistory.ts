import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listRuns, type RunListItem, type RunPage } from '../api/generated';
import { listRunsInfiniteQueryKey } from '../api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '../api/queryPersistence';
import { t } from '../i18n';
import { formatTargetName } from '../i18n/runLabels';
import type { QueuedAction, UnsentRun } from '../stores/runStore';
import { useRunStore } from './useRunStore';

export interface HistoryEntry {
  run: RunListItem;
  title: string;
  /** Null for a run that the server has. */
  uploadStatus: 'waiting' | 'refused' | null;
}

export interface RunHistory {
  /** Undefined while neither the server nor the phone has supplied anything. */
  data: HistoryEntry[] | undefined;
  error: unknown;
  nextPageError: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  refetch: () => Promise<unknown>;
  fetchNextPage: () => void;
}

async function fetchRunPage({
  pageParam,
  signal,
}: {
  pageParam: string | null;
  signal: AbortSignal;
}): Promise<RunPage> {
  return (await listRuns({ query: { cursor: pageParam }, signal })).data;
}

function buildUnsentEntry({ summary, target, refusal }: UnsentRun): HistoryEntry {
  return {
    run: { ...summary, thumbnail: summary.segments },
    title: formatTargetName(target),
    uploadStatus: refusal ? 'refused' : 'waiting',
  };
}

function buildUploadedEntry(run: RunListItem): HistoryEntry {
  const defaultTitle = t(run.source === 'import' ? 'summary.card.workout' : 'run.kinds.free');
  return { run, title: run.race?.name ?? run.challengeName ?? defaultTitle, uploadStatus: null };
}

function mergeEntries(pages: RunPage[], unsentRuns: UnsentRun[], queuedActions: QueuedAction[]): HistoryEntry[] {
  const hiddenIds = new Set([
    ...unsentRuns.map(({ summary }) => summary.id),
    ...queuedActions.filter(({ type }) => type === 'discard').map(({ runId }) => runId),
  ]);
  const uploadedRuns = pages.flatMap(({ items }) => items).filter(({ id }) => !hiddenIds.has(id));
  return [...unsentRuns.map(buildUnsentEntry).reverse(), ...uploadedRuns.map(buildUploadedEntry)];
}

function useHistoryPages(options: { notifyOnChangeProps?: [] } = {}): UseInfiniteQueryResult<InfiniteData<RunPage>> {
  return useInfiniteQuery({
    queryKey: listRunsInfiniteQueryKey(),
    queryFn: fetchRunPage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...PERSISTED_QUERY_OPTIONS,
    ...options,
  });
}

/** Keeps the stored history current while no screen shows it, so that it opens offline. It causes no render. */
export function useHistorySync(): void {
  useHistoryPages({ notifyOnChangeProps: [] });
}

/** Lists the runs that are still on the phone, then the server's, each newest first. It works offline too. */
export function useRunHistory(): RunHistory {
  const { data, error, isFetching, isFetchNextPageError, hasNextPage, refetch, fetchNextPage } = useHistoryPages();
  const unsentRuns = useRunStore((state) => state.unsentRuns);
  const queuedActions = useRunStore((state) => state.queuedActions);
  const entries = useMemo(
    () => mergeEntries(data?.pages ?? [], unsentRuns, queuedActions),
    [data, unsentRuns, queuedActions],
  );

  return {
    data: data || entries.length > 0 ? entries : undefined,
    error: isFetchNextPageError ? null : error,
    nextPageError: isFetchNextPageError ? error : null,
    isFetching,
    hasNextPage,
    refetch,
    fetchNextPage() {
      // Fetching a page cancels a refresh in progress, which would leave the earlier pages stale.
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
