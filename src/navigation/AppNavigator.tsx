import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactElement, useContext } from 'react';

import { ProfileContext } from '../hooks/useProfile';
import { useTheme } from '../theme';
import { HomeTabs } from './HomeTabs';
import { accountScreens } from './routes/account';
import { authScreens } from './routes/auth';
import { challengeScreens } from './routes/challenges';
import { organizerScreens } from './routes/organizer';
import { raceEditorScreens } from './routes/raceEditor';
import { raceScreens } from './routes/races';
import { rankingScreens } from './routes/ranking';
import { runScreens } from './routes/run';
import { workoutImportScreens } from './routes/workoutImport';
import { Stack, type StackRoutes } from './stack';
import { useDeferredLinking } from './useDeferredLinking';

interface AppNavigatorProps {
  linking?: LinkingOptions<StackRoutes>;
  initialState?: InitialState;
}

const signedInScreens = (
  <>
    <Stack.Screen name="Home" component={HomeTabs} />
    {accountScreens}
    {runScreens}
    {raceScreens}
    {raceEditorScreens}
    {organizerScreens}
    {rankingScreens}
    {challengeScreens}
    {workoutImportScreens}
  </>
);

export function AppNavigator({ linking, initialState }: AppNavigatorProps): ReactElement {
  const { scheme, colors } = useTheme();
  const isSignedIn = useContext(ProfileContext) !== null;
  const linkingProps = useDeferredLinking(linking, isSignedIn);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      {...linkingProps}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? signedInScreens : authScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
