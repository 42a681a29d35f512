import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { InlineNotice } from '../common';

interface BusyNoticeProps {
  /** A mutation with the options of useBusyRetry. */
  mutation: { isPending: boolean; failureCount: number };
}

export function BusyNotice({ mutation }: BusyNoticeProps): ReactElement | null {
  const isRetrying = mutation.isPending && mutation.failureCount > 0;
  if (!isRetrying) return null;
  return (
    <InlineNotice tone="warning" icon="people-outline" title={t('auth.busy.title')} message={t('auth.busy.message')} />
  );
}
