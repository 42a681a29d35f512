import type { ReactElement, ReactNode } from 'react';

import { parseApiFailure } from '../../api/apiFailure';
import { t } from '../../i18n';
import { InlineNotice } from './InlineNotice';
import { SkeletonGroup } from './Skeleton';
import { ErrorPanel } from './StatePanel';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  /** SkeletonBlocks with the geometry of the loaded content. */
  skeleton: ReactNode;
  errorTitle: string;
  children: (data: Data) => ReactNode;
}

/** Says that the data on screen is old. It renders nothing while `error` is null. */
export function StaleDataNotice({ error }: { error: unknown }): ReactElement | null {
  if (!error) return null;
  const isOffline = parseApiFailure(error).code === 'network';
  return (
    <InlineNotice
      tone="warning"
      icon="cloud-offline-outline"
      title={t(isOffline ? 'common.staleData.offlineTitle' : 'common.staleData.failedTitle')}
      message={t('common.staleData.message')}
    />
  );
}

/** Renders the loading, error, stale and loaded states of a query inside a ScreenScroll. */
export function QueryContent<Data>({ query, skeleton, errorTitle, children }: QueryContentProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return (
      <>
        <StaleDataNotice error={query.error} />
        {children(query.data)}
      </>
    );
  }
  if (query.error) {
    return <ErrorPanel title={errorTitle} error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />;
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
