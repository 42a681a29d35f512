import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { useIsUploadBlocked } from '../../hooks/useIsUploadBlocked';
import { useRunStore } from '../../hooks/useRunStore';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorCodeText, getErrorText } from '../../i18n/errorText';
import type { QueuedAction, UnsentRun } from '../../stores/runStore';
import { ActionButton, InlineNotice, Row } from '../common';
import { UnsavedRunNotice } from './UnsentRunsNotice';

interface UploadNoticeProps {
  unsentRun: UnsentRun | undefined;
  queuedSubmission: QueuedAction | undefined;
  /** Saving as a free run can give the run a new id. */
  onRunIdChange: (runId: string) => void;
}

function RefusalActions({
  run,
  onRunIdChange,
}: { run: UnsentRun } & Pick<UploadNoticeProps, 'onRunIdChange'>): ReactElement {
  const { runActions } = useServices();
  const showBanner = useBanner();
  const retry = useMutation({ mutationFn: () => runActions.retryUpload(run.summary.id) });
  const conversion = useMutation({
    mutationFn: () => runActions.saveAsFreeRun(run.summary.id),
    onSuccess: (runId) => onRunIdChange(runId),
    onError: (error) => showBanner({ tone: 'danger', title: t('common.actionFailed'), message: getErrorText(error) }),
  });
  return (
    <Row gap={8} style={styles.actions}>
      <ActionButton
        isCompact
        variant="outline"
        label={t('summary.upload.retry')}
        isBusy={retry.isPending}
        onPress={retry.mutate}
        style={styles.action}
      />
      {run.target.kind === 'race' && (
        <ActionButton
          isCompact
          variant="inverse"
          label={t('summary.upload.saveAsFreeRun')}
          isBusy={conversion.isPending}
          onPress={conversion.mutate}
          style={styles.action}
        />
      )}
    </Row>
  );
}

function DismissButton({ runId }: { runId: string }): ReactElement {
  const { runActions } = useServices();
  return (
    <ActionButton
      isCompact
      variant="outline"
      label={t('summary.upload.dismiss')}
      onPress={() => void runActions.cancelSubmission(runId)}
    />
  );
}

/** Says why a run or its submission is not on the server. It renders nothing while an upload is going well. */
export function UploadNotice({ unsentRun, queuedSubmission, onRunIdChange }: UploadNoticeProps): ReactElement | null {
  const isUploadBlocked = useIsUploadBlocked();
  const hasStorageError = useRunStore((state) => state.hasStorageError);
  const refusal = unsentRun?.refusal ?? queuedSubmission?.refusal;

  if (refusal) {
    const isForRace = !unsentRun || unsentRun.target.kind === 'race';
    const title = t(isForRace ? 'summary.submit.failed' : 'summary.upload.refusedTitle');
    return (
      <InlineNotice
        tone="warning"
        icon="alert-circle"
        title={title}
        message={getErrorCodeText(refusal.code, refusal.details)}
      >
        {unsentRun && !unsentRun.summary.isTrackExpired && (
          <RefusalActions run={unsentRun} onRunIdChange={onRunIdChange} />
        )}
        {queuedSubmission?.refusal && <DismissButton runId={queuedSubmission.runId} />}
      </InlineNotice>
    );
  }
  if (!queuedSubmission && !(unsentRun && isUploadBlocked)) return null;
  if (unsentRun && hasStorageError) return <UnsavedRunNotice />;
  const state = queuedSubmission ? 'queued' : 'waiting';
  return (
    <InlineNotice
      tone="warning"
      icon="cloud-upload-outline"
      title={t(`summary.upload.${state}Title`)}
      message={t(`summary.upload.${state}Message`)}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
