import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { LOCAL_MUTATION_OPTIONS } from '../api/queryClient';
import type { RunTarget } from '../domain/runTarget';
import { t } from '../i18n';
import { requestRunPermissions, type RunPermissions } from '../services/recording/runPermissions';
import { useBanner } from './useBanner';
import { useProfile } from './useProfile';
import { useServices } from './useServices';

type PermissionRefusal = Exclude<RunPermissions['status'], 'granted'> | 'background' | 'notifications';

export interface RunPlan {
  target: RunTarget;
  categoryName?: string;
}

interface RefusalPrompt {
  refusal: PermissionRefusal;
  /** Absent when the refusal blocks the run. */
  onContinue?: () => void;
}

interface RunPreparation {
  /** Checks consent, asks for permissions, explains each refusal, then opens GPS acquisition. */
  prepareRun: (plan: RunPlan) => void;
  isPreparing: boolean;
  prompt: RefusalPrompt | null;
  closePrompt: () => void;
}

export function useRunPreparation(): RunPreparation {
  const navigation = useNavigation();
  const showBanner = useBanner();
  const { adapters } = useServices();
  const { consentAt } = useProfile();
  const [prompt, setPrompt] = useState<RefusalPrompt | null>(null);
  // A warning that the runner has continued past is not repeated until the next launch.
  const [acknowledgedRefusals] = useState(() => new Set<PermissionRefusal>());
  const request = useMutation({
    ...LOCAL_MUTATION_OPTIONS,
    mutationFn: () => requestRunPermissions(adapters),
    onError: () =>
      showBanner({ tone: 'danger', title: t('run.setup.permissionsFailed'), message: t('errors.unknown') }),
  });

  function handlePermissions(plan: RunPlan, permissions: RunPermissions): void {
    if (permissions.status !== 'granted') return setPrompt({ refusal: permissions.status });

    const { hasBackgroundLocation, hasNotifications } = permissions;
    const refusals: PermissionRefusal[] = [];
    if (!hasBackgroundLocation) refusals.push('background');
    if (!hasNotifications) refusals.push('notifications');
    const refusal = refusals.find((candidate) => !acknowledgedRefusals.has(candidate));
    if (!refusal) {
      setPrompt(null);
      return navigation.navigate('GpsAcquisition', { ...plan, hasBackgroundLocation });
    }
    setPrompt({
      refusal,
      onContinue: () => {
        acknowledgedRefusals.add(refusal);
        handlePermissions(plan, permissions);
      },
    });
  }

  function prepareRun(plan: RunPlan): void {
    if (consentAt === null) navigation.navigate('Consent');
    else request.mutate(undefined, { onSuccess: (permissions) => handlePermissions(plan, permissions) });
  }

  return { prepareRun, isPreparing: request.isPending, prompt, closePrompt: () => setPrompt(null) };
}
