import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRunStore } from '../../hooks/useRunStore';
import { t } from '../../i18n';
import { getErrorCodeText } from '../../i18n/errorText';
import { InlineNotice } from '../common';

/** Shows the most urgent problem only, so that the map above the metrics always has room for it. */
export function LiveRunNotice({ isGpsLost }: { isGpsLost: boolean }): ReactElement | null {
  const hasStorageError = useRunStore((state) => state.hasStorageError);
  const refusal = useRunStore(({ activeRun }) => activeRun?.refusal);
  const isRemovedFromRace = useRunStore(({ activeRun }) => activeRun?.isRemovedFromRace);
  useAnnouncement(t(isGpsLost ? 'run.live.signalLost.title' : 'run.live.announcements.signalRestored'));
  useAnnouncement(hasStorageError ? t('run.live.writeFailed.title') : null);
  useAnnouncement(isRemovedFromRace ? t('run.live.removed.title') : null);

  if (isGpsLost || hasStorageError) {
    const problem = isGpsLost ? 'signalLost' : 'writeFailed';
    return (
      <InlineNotice
        tone="danger"
        icon="warning"
        title={t(`run.live.${problem}.title`)}
        message={t(`run.live.${problem}.message`)}
      />
    );
  }
  if (isRemovedFromRace) {
    return (
      <InlineNotice
        tone="warning"
        icon="alert-circle"
        title={t('run.live.removed.title')}
        message={t('run.live.removed.message')}
      />
    );
  }
  if (!refusal) return null;
  return (
    <InlineNotice
      tone="warning"
      icon="alert-circle"
      title={t('run.live.refused')}
      message={getErrorCodeText(refusal.code, refusal.details)}
    />
  );
}
