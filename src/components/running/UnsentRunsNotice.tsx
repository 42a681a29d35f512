import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRunStore } from '../../hooks/useRunStore';
import { t } from '../../i18n';
import { InlineNotice, Touchable } from '../common';

/** For a finished run that exists only in memory. */
export function UnsavedRunNotice(): ReactElement {
  return (
    <InlineNotice
      tone="danger"
      icon="warning"
      title={t('run.live.writeFailed.title')}
      message={t('run.unsent.unsavedMessage')}
    />
  );
}

/** Counts the runs that are waiting to upload, or leads to one that was refused. It renders nothing without any. */
export function UnsentRunsNotice(): ReactElement | null {
  const navigation = useNavigation();
  const hasStorageError = useRunStore((state) => state.hasStorageError);
  // A run without its track can never be sent, so it needs no attention.
  const unsentRuns = useRunStore((state) => state.unsentRuns).filter((run) => !run.summary.isTrackExpired);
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
  if (hasStorageError) return <UnsavedRunNotice />;
  return (
    <InlineNotice
      tone="warning"
      icon="cloud-upload-outline"
      title={t('run.unsent.waitingTitle', { count: unsentRuns.length })}
      message={t('run.unsent.waitingMessage', { count: unsentRuns.length })}
    />
  );
}
