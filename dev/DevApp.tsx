import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import { ThemeContext, themes } from '../src/theme';
import { fontAssets } from '../src/theme/fonts';
import { DevPanel } from './panel/DevPanel';
import type { DevEnvironment } from './panel/types';

// The panel keeps working while the app is simulated to be offline.
const panelQueryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

/** The production app with the dev panel above it. */
export function DevApp(environment: DevEnvironment): ReactElement {
  const [areFontsLoaded] = useFonts(fontAssets);
  return (
    <SafeAreaProvider>
      <App services={environment.services} />
      <QueryClientProvider client={panelQueryClient}>
        <ThemeContext value={themes.dark}>{areFontsLoaded ? <DevPanel {...environment} /> : null}</ThemeContext>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
