/** Connects the ranking socket to TanStack Query, for the app and the public page. */
import { focusManager, onlineManager, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';

import type { RankingView } from './generated/types.gen';
import { subscribeToRanking } from './rankingSocket';

/** Every pushed view restarts the interval, so a ranking is polled only while its socket is down. */
export const RANKING_POLL_INTERVAL_MS = 15_000;

/** Calls `onView` after every message, while online and in the foreground. A null URL opens no socket. */
function useRankingSocket(socketUrl: string | null, onView: (view: RankingView) => void): void {
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

  const handleView = useEffectEvent((sourceUrl: string, view: RankingView) => {
    // The previous URL's socket can deliver a message between a render and its effect cleanup.
    if (sourceUrl === socketUrl) onView(view);
  });

  useEffect(() => {
    if (socketUrl === null || !isForeground || !isOnline) return;
    return subscribeToRanking(socketUrl, (view) => handleView(socketUrl, view));
  }, [socketUrl, isForeground, isOnline]);
}

/** Writes pushed views into the query `queryKey`. */
export function useRankingPush(queryKey: QueryKey, socketUrl: string | null): void {
  const queryClient = useQueryClient();
  useRankingSocket(socketUrl, (view) => {
    // A pending response may be older than this view.
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, view);
  });
}

/** Reloads the query `queryKey` when the athlete of `socketUrl`, from buildAthleteSocketUrl, gets a new time or section. */
export function useSplitsPush(queryKey: QueryKey, socketUrl: string | null): void {
  const queryClient = useQueryClient();
  const previousResultKey = useRef<string>(undefined);
  useRankingSocket(socketUrl, ({ pinnedRow }) => {
    // Positions are left to the poll: in a large race they change every second.
    const resultKey = JSON.stringify([pinnedRow?.section, pinnedRow?.timeS]);
    if (resultKey === previousResultKey.current) return;
    previousResultKey.current = resultKey;
    void queryClient.invalidateQueries({ queryKey, exact: true });
  });
}
