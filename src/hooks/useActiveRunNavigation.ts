import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRunStore } from './useRunStore';

/** Puts Live run directly above the tabs whenever a run is in progress: after Start, a relaunch or a new sign-in. */
export function useActiveRunNavigation(): void {
  const navigation = useNavigation();
  const runId = useRunStore(({ activeRun }) => activeRun?.id);

  useEffect(() => {
    if (runId === undefined) return;
    navigation.dispatch(({ routes, ...state }) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...routes.slice(0, 1), { key: runId, name: 'LiveRun', params: { runId } }],
      }),
    );
  }, [navigation, runId]);
}
