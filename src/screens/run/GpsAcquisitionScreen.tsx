import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { LOCAL_MUTATION_OPTIONS } from '../../api/queryClient';
import { ActionButton, Column, InlineNotice, Screen, ScreenScroll, TopBar } from '../../components/common';
import { BackgroundLocationStatus, StartAnywayCountdown } from '../../components/running/AcquisitionFooter';
import { AcquisitionStatus } from '../../components/running/AcquisitionStatus';
import { StartButton } from '../../components/running/StartButton';
import { calculateCountdownS, getAcquisitionState } from '../../domain/acquisitionState';
import { joinDetails } from '../../domain/format';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useProfile } from '../../hooks/useProfile';
import { useRunStore } from '../../hooks/useRunStore';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatTargetName } from '../../i18n/runLabels';
import type { StackScreenProps } from '../../navigation/stack';
import type { Acquisition } from '../../stores/runStore';
import { space } from '../../theme';

const COUNTDOWN_REFRESH_INTERVAL_MS = 250;

interface AcquisitionBodyProps {
  acquisition: Acquisition;
  hasBackgroundLocation: boolean;
}

function AcquisitionBody({ acquisition, hasBackgroundLocation }: AcquisitionBodyProps): ReactElement {
  const profile = useProfile();
  const { recorder } = useServices();
  const spacing = useIsShortScreen() ? 8 : 28;
  const state = useRunStore((_, nowMs) => getAcquisitionState(acquisition, nowMs), COUNTDOWN_REFRESH_INTERVAL_MS);
  const countdownS = useRunStore((_, nowMs) => calculateCountdownS(acquisition, nowMs), COUNTDOWN_REFRESH_INTERVAL_MS);
  const start = useMutation({
    ...LOCAL_MUTATION_OPTIONS,
    mutationFn: () => recorder.startRun(profile, acquisition.target),
    onSuccess: () => void impactAsync(ImpactFeedbackStyle.Heavy),
  });

  return (
    <>
      <ScreenScroll contentContainerStyle={styles.content}>
        {start.isError && (
          <InlineNotice
            tone="danger"
            icon="alert-circle"
            title={t('run.gps.startFailed.title')}
            message={t('run.gps.startFailed.message')}
          />
        )}
        <AcquisitionStatus acquisition={acquisition} state={state} hasBackgroundLocation={hasBackgroundLocation} />
      </ScreenScroll>
      <Column align="center" gap={spacing} style={{ paddingBottom: spacing }}>
        <StartButton
          label={t('run.gps.start')}
          isDisabled={state !== 'ready'}
          isBusy={start.isPending}
          onPress={start.mutate}
        />
        <View style={styles.footer}>
          {state === 'searching' && <StartAnywayCountdown remainingS={countdownS} />}
          {state === 'weak' && (
            <ActionButton
              variant="outline"
              label={t('run.gps.startAnyway')}
              isBusy={start.isPending}
              onPress={start.mutate}
            />
          )}
          {state === 'ready' && <BackgroundLocationStatus isAllowed={hasBackgroundLocation} />}
        </View>
      </Column>
    </>
  );
}

export function GpsAcquisitionScreen({ route }: StackScreenProps<'GpsAcquisition'>): ReactElement {
  const { target, categoryName, hasBackgroundLocation } = route.params;
  const { gpsAcquisition } = useServices();
  const acquisition = useRunStore((state) => state.acquisition);
  const bibText = target.kind === 'race' && t('common.bib', { bib: target.race.bib });

  // A runner waits here for the gun, and a locked screen would stop the readings.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useFocusEffect(
    useCallback(() => {
      gpsAcquisition.startAcquisition(target);
      return gpsAcquisition.stopAcquisition;
    }, [gpsAcquisition, target]),
  );

  return (
    <Screen>
      <TopBar leading="close" title={formatTargetName(target)} subtitle={joinDetails(bibText, categoryName)} />
      {acquisition && <AcquisitionBody acquisition={acquisition} hasBackgroundLocation={hasBackgroundLocation} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: 16 },
  footer: { alignSelf: 'stretch', minHeight: 56, justifyContent: 'center', paddingHorizontal: space.gutter },
});
