import type { ReactElement } from 'react';

import type { CourseLockReason } from '../../domain/raceEditing';
import { t } from '../../i18n';
import { InlineNotice } from '../common';

interface LockNoticeProps {
  reason: CourseLockReason;
  subject: 'mode' | 'schedule' | 'course';
}

/** Explains why a part of the race can no longer be edited. */
export function LockNotice({ reason, subject }: LockNoticeProps): ReactElement {
  return (
    <InlineNotice
      tone="neutral"
      icon="lock-closed-outline"
      title={t(`raceEditor.lock.${reason}`)}
      message={t(`raceEditor.lock.${subject}`)}
    />
  );
}
