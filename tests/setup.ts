import './fakeWebSocket';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setFontScale } from './fontScale';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The jest-expo mock of randomUUID returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// App loads the icon font before any screen mounts.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
// userEvent presses every control at the same coordinates, so consecutive presses would count as double taps.
jest.mock('../src/components/common/doubleTap', () => ({ acceptTap: () => true }));

// Reduced motion keeps animation timers out of the tests.
jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
// Query results arrive outside any user event.
notifyManager.setNotifyFunction((notifyObservers) => act(notifyObservers));
// The default timeout expires on a cold transform cache.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => AsyncStorage.clear());
// React Native's Jest preset reports a fontScale of 2.
beforeEach(() => setFontScale(1));
