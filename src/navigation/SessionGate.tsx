import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { buildProfileQuery } from '../api/profileQuery';
import { ErrorPanel, Screen, ScreenScroll } from '../components/common';
import { ProfileContext } from '../hooks/useProfile';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { useTheme } from '../theme';

/** Renders `children` once it is known who is signed in, with that user's profile (or null) in ProfileContext. */
export function SessionGate({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { session } = useServices();
  const status = useStore(session.store, (state) => state.status);
  const { mutate: restoreSession, error: restoreError } = useMutation({ mutationFn: session.restoreSession });
  const profileQuery = useQuery({ ...buildProfileQuery(), enabled: status === 'signedIn' });

  useEffect(() => {
    if (status === 'loading') restoreSession();
  }, [status, restoreSession]);

  const profile = status === 'signedOut' ? null : profileQuery.data;
  if (status !== 'loading' && profile !== undefined) {
    return <ProfileContext value={profile}>{children}</ProfileContext>;
  }

  const error = restoreError ?? profileQuery.error;
  return (
    <Screen>
      <ScreenScroll contentContainerStyle={{ justifyContent: 'center' }}>
        {error ? (
          <ErrorPanel
            title={t('common.profileLoadFailed')}
            error={error}
            isRetrying={profileQuery.isFetching}
            onRetry={restoreError ? restoreSession : profileQuery.refetch}
          />
        ) : (
          <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.brandStroke} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
