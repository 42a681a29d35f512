import { configure } from '@testing-library/react-native';

import '../src/i18n';

jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The jest-expo mock of randomUUID returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// The default timeout expires on a cold transform cache.
configure({ asyncUtilTimeout: 30_000 });
