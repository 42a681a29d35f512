import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../../i18n';
import { LOCATION_TASK_NAME } from '../location/taskName';
import type { RunNotificationAdapter } from './types';

const NOTIFICATION_ID = 'active-run';
const ANDROID_UPDATE_INTERVAL_MS = 2000;
const IOS_UPDATE_INTERVAL_MS = 30_000;

/** The text of Android's service notification cannot change in the background, so this is a second notification. */
export function createRunNotificationAdapter(): RunNotificationAdapter {
  const isAndroid = Platform.OS === 'android';
  // The location service posts to this channel too. It would create it at low importance, which a lock screen can hide.
  const channelId = `${Constants.expoConfig?.android?.package}:${LOCATION_TASK_NAME}`;

  // Without a handler, a notification that is posted in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    updateIntervalMs: isAndroid ? ANDROID_UPDATE_INTERVAL_MS : IOS_UPDATE_INTERVAL_MS,
    async requestPermission() {
      if (isAndroid) {
        await Notifications.setNotificationChannelAsync(channelId, {
          name: t('recording.notification.channel'),
          importance: Notifications.AndroidImportance.DEFAULT,
          sound: null,
          enableVibrate: false,
          showBadge: false,
        });
      }
      return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } })).granted;
    },
    async showNotification(content) {
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { ...content, sound: false, sticky: true, autoDismiss: false, interruptionLevel: 'passive' },
        // On Android a null trigger selects a high-importance fallback channel.
        trigger: isAndroid ? { channelId } : null,
      });
    },
    dismissNotification: () => Notifications.dismissNotificationAsync(NOTIFICATION_ID),
  };
}
