import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useActiveRunNavigation } from '../hooks/useActiveRunNavigation';
import { useConsentEnforcement } from '../hooks/useConsentEnforcement';
import { useConsentPrompt } from '../hooks/useConsentPrompt';
import { usePushBanner } from '../hooks/usePushBanner';
import { useHistorySync } from '../hooks/useRunHistory';
import { ChallengesScreen } from '../screens/challenges/ChallengesScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { RacesScreen } from '../screens/races/RacesScreen';
import { RunSetupScreen } from '../screens/run/RunSetupScreen';
import type { TabRoutes } from './stack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs(): ReactElement {
  useActiveRunNavigation();
  useConsentPrompt();
  useConsentEnforcement();
  useHistorySync();
  usePushBanner();

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Run" component={RunSetupScreen} />
      <Tabs.Screen name="Races" component={RacesScreen} />
      <Tabs.Screen name="Challenges" component={ChallengesScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
