import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AppState, useColorScheme } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { ServicesContext } from '../hooks/useServices';
import type { Services } from '../services/createServices';
import { usePreferenceStore } from '../stores/preferenceStore';
import { MAX_FONT_SCALE, type Theme, ThemeContext, themes, typography } from '../theme';
import { SessionGate } from './SessionGate';

const BANNER_DURATION_MS = 4000;

function usePreferredTheme(): Theme {
  const preference = usePreferenceStore((preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[preference === 'auto' ? systemScheme : preference];
}

function BannerHost(): ReactElement {
  return (
    <FlashMessage
      floating
      position="top"
      duration={BANNER_DURATION_MS}
      animated={!useReducedMotion()}
      statusBarHeight={useSafeAreaInsets().top}
      titleStyle={typography.bodyStrong}
      textStyle={typography.caption}
      textProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
    />
  );
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactElement {
  const theme = usePreferredTheme();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ThemeContext value={theme}>
          <SafeAreaProvider>
            <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
            <SessionGate>{children}</SessionGate>
            <BannerHost />
          </SafeAreaProvider>
        </ThemeContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
