import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { AppNavigator } from './src/navigation/AppNavigator';
import { AppProviders } from './src/navigation/AppProviders';
import { linking } from './src/navigation/linking';
import type { Services } from './src/services/createServices';
import { fontAssets } from './src/theme/fonts';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // A font failure must not lock a runner out, so the app then opens with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <AppNavigator linking={linking} />
    </AppProviders>
  );
}
