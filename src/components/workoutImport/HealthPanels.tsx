import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { HealthAccess } from '../../adapters/healthStore/types';
import { IMPORT_PERIOD_DAYS } from '../../domain/workoutEligibility';
import { useBanner } from '../../hooks/useBanner';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { ActionButton, InlineNotice, StatePanel } from '../common';

const STATE_ICONS = {
  empty: 'watch-outline',
  denied: 'lock-closed-outline',
  installRequired: 'download-outline',
  unsupported: 'phone-portrait-outline',
} as const;

interface RetryProps {
  isRetrying: boolean;
  onRetry: () => void;
}

function useProviderName(): string {
  return t(`workoutImport.providers.${useServices().adapters.healthStore.provider}`);
}

/** Explains why the health store gave no workout, and leads to where the user can change that. */
export function HealthAccessPanel({
  access,
  isRetrying,
  onRetry,
}: RetryProps & { access: HealthAccess }): ReactElement {
  const navigation = useNavigation();
  const showBanner = useBanner();
  const { healthStore } = useServices().adapters;
  const provider = useProviderName();
  const state = access === 'granted' ? 'empty' : access;
  const actionLabel = t(`workoutImport.states.${state}.action`, { provider });

  function openHealthApp(): void {
    healthStore
      .openHealthApp()
      .catch(() => showBanner({ tone: 'danger', title: t('workoutImport.openFailed', { provider }) }));
  }

  return (
    <StatePanel
      icon={STATE_ICONS[state]}
      title={t(`workoutImport.states.${state}.title`, { provider })}
      message={t(`workoutImport.states.${state}.message`, { provider, count: IMPORT_PERIOD_DAYS })}
    >
      {state === 'unsupported' ? (
        <ActionButton
          label={actionLabel}
          onPress={() => navigation.navigate('Home', { screen: 'Run' }, { pop: true })}
        />
      ) : (
        <>
          <ActionButton label={actionLabel} onPress={openHealthApp} />
          <ActionButton variant="text" label={t('workoutImport.checkAgain')} isBusy={isRetrying} onPress={onRetry} />
        </>
      )}
    </StatePanel>
  );
}

export function ReadFailurePanel({ isRetrying, onRetry }: RetryProps): ReactElement {
  const provider = useProviderName();
  return (
    <StatePanel
      icon="alert-circle-outline"
      tone="danger"
      title={t('workoutImport.states.failed.title')}
      message={t('workoutImport.states.failed.message', { provider })}
    >
      <ActionButton icon="refresh" label={t('common.tryAgain')} isBusy={isRetrying} onPress={onRetry} />
    </StatePanel>
  );
}

/** For a list in which no workout has a route, which is also how HealthKit reports refused route access. */
export function MissingRoutesNotice(): ReactElement {
  const provider = useProviderName();
  return (
    <InlineNotice
      tone="neutral"
      icon="map-outline"
      title={t('workoutImport.list.noRouteTitle')}
      message={t('workoutImport.list.noRouteMessage', { provider })}
    />
  );
}
