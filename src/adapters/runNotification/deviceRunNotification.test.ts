import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createRunNotificationAdapter } from './deviceRunNotification';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.chipless' } } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  dismissNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: 'Recording your run', body: '2:30 · 0.50 km' };

const library = jest.mocked(Notifications);
const notificationsById = new Map<string, object>();

function findChannel(trigger: Notifications.NotificationTriggerInput) {
  const [id, settings] =
    library.setNotificationChannelAsync.mock.calls.find(([name]) => name === trigger?.channelId) ?? [];
  return { id, ...settings };
}

beforeEach(() => {
  jest.clearAllMocks();
  notificationsById.clear();
  // Android 13 shows the permission dialog only once a channel exists.
  library.requestPermissionsAsync.mockImplementation(
    async () =>
      ({ granted: Platform.OS === 'ios' || library.setNotificationChannelAsync.mock.calls.length > 0 }) as never,
  );
  // In the foreground, a notification appears only when the handler asks for it.
  library.scheduleNotificationAsync.mockImplementation(
    async ({ content, trigger, identifier = `id-${notificationsById.size}` }) => {
      const behavior = await library.setNotificationHandler.mock.lastCall?.[0]?.handleNotification({} as never);
      if (behavior?.shouldShowList)
        notificationsById.set(identifier, { ...content, behavior, trigger, channel: findChannel(trigger) });
      return identifier;
    },
  );
  library.dismissNotificationAsync.mockImplementation(async (identifier) => void notificationsById.delete(identifier));
});

test('obtains the permission', async () => {
  expect(await createRunNotificationAdapter().requestPermission()).toBe(true);
});

test('an update replaces the notification', async () => {
  const adapter = createRunNotificationAdapter();

  await adapter.showNotification({ title: 'Recording your run', body: '0:00 · 0.00 km' });
  await adapter.showNotification(CONTENT);

  expect([...notificationsById.values()]).toMatchObject([CONTENT]);
});

test('makes no sound and shows no banner', async () => {
  await createRunNotificationAdapter().showNotification(CONTENT);

  expect([...notificationsById.values()]).toMatchObject([
    { sound: false, behavior: { shouldShowBanner: false, shouldPlaySound: false } },
  ]);
});

test('is sticky on the location service’s channel on Android, and passive on iOS', async () => {
  const adapter = createRunNotificationAdapter();
  await adapter.requestPermission();

  await adapter.showNotification(CONTENT);

  expect([...notificationsById.values()]).toMatchObject([
    Platform.select<object>({
      android: {
        sticky: true,
        autoDismiss: false,
        channel: { id: 'com.example.chipless:run-location', importance: 5, sound: null },
      },
      ios: { interruptionLevel: 'passive', trigger: null },
    }),
  ]);
});

test('dismisses the notification that it showed', async () => {
  const adapter = createRunNotificationAdapter();
  await adapter.showNotification(CONTENT);

  await adapter.dismissNotification();

  expect(notificationsById.size).toBe(0);
});
