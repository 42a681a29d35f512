import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { t } from '../i18n';
import { useBanner } from './useBanner';
import { useServices } from './useServices';

/** Shows each pushed result as a banner that opens its race. */
export function usePushBanner(): void {
  const navigation = useNavigation();
  const showBanner = useBanner();
  const { push } = useServices().adapters;

  useEffect(() => {
    push?.register().catch((error: unknown) => console.warn('Push registration failed', error));
  }, [push]);

  useEffect(
    () =>
      push?.onMessage(({ raceId, raceName }) =>
        showBanner({
          tone: 'brand',
          title: t('profile.push.resultTitle'),
          message: t('profile.push.resultMessage', { raceName }),
          onPress: () => navigation.navigate('RaceDetail', { raceId }),
        }),
      ),
    [navigation, push, showBanner],
  );
}
