import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { listIdentityProvidersOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { authenticateWithPlatform } from '../../services/platformSignIn';
import { ActionButton, ErrorNotice } from '../common';

/** Renders nothing unless the server has this phone's provider configured. */
export function PlatformSignInButton(): ReactElement | null {
  const navigation = useNavigation();
  const { adapters, session } = useServices();
  const { platformSignIn } = adapters;
  const { provider } = platformSignIn;
  const { data: configuredProviders } = useQuery(listIdentityProvidersOptions());
  const signIn = useMutation({
    async mutationFn(clientId: string) {
      const outcome = await authenticateWithPlatform(platformSignIn, clientId);
      if (!outcome) return;
      if ('token' in outcome) await session.startSession(outcome);
      else navigation.navigate('EnterCode', outcome);
    },
  });

  const configuration = configuredProviders?.find((candidate) => candidate.provider === provider);
  if (!configuration) return null;

  const startSignIn = (): void => signIn.mutate(configuration.clientId);
  return (
    <>
      {provider === 'apple' && !signIn.isPending ? (
        <platformSignIn.Button onPress={startSignIn} />
      ) : (
        <ActionButton
          variant="inverse"
          icon={`logo-${provider}`}
          label={t(`auth.signIn.${provider}`)}
          isBusy={signIn.isPending}
          onPress={startSignIn}
        />
      )}
      <ErrorNotice title={t('auth.signIn.failed')} error={signIn.error} />
    </>
  );
}
