/** Connects the ranking socket to TanStack Query, for the app and the public page. */
import { focusManager, onlineManager, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import type { RankingView } from './generated/types.gen';
import { subscribeToRanking } from './rankingSocket';

/** Every pushed message restarts the interval, so a view is polled only while its socket is down. */
export const RANKING_POLL_INTERVAL_MS = 15_000;

/** Writes pushed views into the query `queryKey`, while online and in the foreground. A null URL opens no socket. */
export function useRankingPush(queryKey: QueryKey, socketUrl: string | null): void {
  const queryClient = useQueryClient();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

  const storeView = useEffectEvent((sourceUrl: string, view: RankingView) => {
    // The previous view's socket can deliver a message between a render and its effect cleanup.
    if (sourceUrl !== socketUrl) return;
    // A response that is still on its way may be older than this view.
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, view);
  });

  useEffect(() => {
    if (socketUrl === null || !isForeground || !isOnline) return;
    return subscribeToRanking(socketUrl, (view) => storeView(socketUrl, view));
  }, [socketUrl, isForeground, isOnline]);
}
