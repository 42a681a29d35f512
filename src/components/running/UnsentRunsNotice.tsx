import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRunStore } from '../../hooks/useRunStore';
import { t } from '../../i18n';
import { InlineNotice, Touchable } from '../common';

/** Counts the runs that are waiting to upload, or leads to one that was refused. It renders nothing without any. */
export function UnsentRunsNotice(): ReactElement | null {
  const navigation = useNavigation();
  const unsentRuns = useRunStore((state) => state.unsentRuns);
  const queuedActions = useRunStore((state) => state.queuedActions);
  const refusedRunIds = [
    ...unsentRuns.filter((run) => run.refusal).map((run) => run.summary.id),
    ...queuedActions.filter((action) => action.refusal).map((action) => action.runId),
  ];
  const [runId] = refusedRunIds;

  if (runId) {
    const title = t('run.unsent.refusedTitle', { count: refusedRunIds.length });
    return (
      <Touchable aria-label={title} onPress={() => navigation.navigate('RunSummary', { runId })}>
        <InlineNotice tone="warning" icon="alert-circle" title={title} message={t('run.unsent.refusedMessage')} />
      </Touchable>
    );
  }
  if (unsentRuns.length === 0) return null;
  return (
    <InlineNotice
      tone="warning"
      icon="cloud-upload-outline"
      title={t('run.unsent.waitingTitle', { count: unsentRuns.length })}
      message={t('run.unsent.waitingMessage', { count: unsentRuns.length })}
    />
  );
}
