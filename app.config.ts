import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BRAND_COLOR = '#FF7A33';
const ADAPTIVE_ICON = './assets/adaptive-icon.png';
const NOTIFICATION_ICON = './assets/notification-icon.png';

// An empty value counts as unset.
const applicationId = process.env.APPLICATION_ID || 'com.example.chipless';
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY || undefined;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;
const easProjectId = process.env.EAS_PROJECT_ID || undefined;

function requireHttpsUrl(variableName: string, url = ''): void {
  if (!url.startsWith('https://')) throw new Error(`${variableName} must be an https:// address, but is "${url}"`);
}

const buildProfile = process.env.EAS_BUILD_PROFILE;
// A release build blocks plain HTTP, and without an address it would crash at launch.
if (buildProfile === 'preview' || buildProfile === 'production') {
  requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
}
// Both stores require a link to the policy inside the app.
if (buildProfile === 'production') {
  requireHttpsUrl('EXPO_PUBLIC_PRIVACY_POLICY_URL', process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL);
}

const config: ExpoConfig = {
  name: 'Chipless',
  slug: 'chipless',
  scheme: 'chipless',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    // Spoken splits need the audio mode on a locked phone.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: applicationId,
    // A backup would keep tracks beyond their 90 days.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: ADAPTIVE_ICON, monochromeImage: ADAPTIVE_ICON, backgroundColor: BRAND_COLOR },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager delivers fixes as persisted jobs.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_EXERCISE_ROUTES',
    ],
    blockedPermissions: [
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  // App Store Connect requires a purpose string for each protected API that a library links, even an unused one.
  plugins: [
    './plugins/withoutUnusedCapabilities',
    ['./plugins/withStorageSize', { sizeMb: 64 }],
    [
      'expo-build-properties',
      {
        // Health Connect needs API level 26.
        android: { minSdkVersion: 26 },
        // Without the scene life cycle, an app that is built with Xcode 27 crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Chipless uses your location to measure and time your run.',
        locationAlwaysAndWhenInUsePermission:
          'Chipless keeps timing your run while the screen is locked. It never reads your position outside a run.',
        locationAlwaysPermission: false,
        motionUsagePermission: 'Chipless times your run by GPS alone. It never reads your motion activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-media-library',
      {
        photosPermission: 'Chipless only adds your run sticker. It never reads your photos.',
        savePhotosPermission: 'Chipless saves your run sticker to your photos.',
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FAFAFA',
        dark: { backgroundColor: '#050505' },
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Chipless reads your recent workouts and their routes so you can submit one to a race.',
        NSHealthUpdateUsageDescription: 'Chipless only reads workouts. It never writes to Apple Health.',
        background: false,
      },
    ],
    'react-native-health-connect',
    'expo-apple-authentication',
  ],
  extra: {
    // Mounting a Google map without a key crashes Android.
    hasMapKey: { ios: iosGoogleMapsApiKey !== undefined, android: androidGoogleMapsApiKey !== undefined },
    eas: { projectId: easProjectId },
  },
};

export default config;
