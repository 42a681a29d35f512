/** Runs every config plugin, and checks the manifest and property lists that a native build would get. */

import { execFileSync } from 'node:child_process';

interface ManifestElement {
  $: Record<string, string>;
}

const UNSET_SETTINGS = {
  GOOGLE_MAPS_IOS_API_KEY: '',
  GOOGLE_MAPS_ANDROID_API_KEY: '',
  EAS_BUILD_PROFILE: '',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: '',
};

function introspectConfig(settings: Record<string, string> = {}) {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', ...UNSET_SETTINGS, ...settings },
  });
  const config = JSON.parse(json);
  const { android, ios } = config._internal.modResults;
  return { extra: config.extra, manifest: android.manifest.manifest, gradleProperties: android.gradleProperties, ios };
}

const { extra, manifest, gradleProperties, ios } = introspectConfig();

test('Android requests exactly the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }: ManifestElement) => $['tools:node'] !== 'remove')
    .map(({ $ }: ManifestElement) => $['android:name']?.replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
    'health.READ_EXERCISE',
    'health.READ_EXERCISE_ROUTES',
  ]);
});

test('Android keeps tracks out of backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test.each([
  { key: 'AsyncStorage_db_size_in_MB', value: '64' },
  { key: 'android.minSdkVersion', value: '26' },
])('Android builds with $key=$value', (property) => {
  expect(gradleProperties).toContainEqual({ type: 'property', ...property });
});

test('iOS has a purpose string for exactly the protected APIs that the build links', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(keys.sort()).toEqual([
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS adopts the scene life cycle', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

test('iOS runs in the background for speech and location only', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
});

test('iOS is entitled to Apple sign-in and HealthKit only', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.healthkit': true,
  });
});

test('a build without map keys says so', () => {
  expect(extra.hasMapKey).toEqual({ ios: false, android: false });
});

test('a map key reaches its own platform only', () => {
  const config = introspectConfig({ GOOGLE_MAPS_ANDROID_API_KEY: 'android-key' });

  expect(config.extra.hasMapKey).toEqual({ ios: false, android: true });
  expect(config.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});

test.each([
  { profile: 'preview', apiUrl: 'http://chipless.example', variableName: 'EXPO_PUBLIC_API_URL' },
  { profile: 'production', apiUrl: 'https://chipless.example', variableName: 'EXPO_PUBLIC_PRIVACY_POLICY_URL' },
])('a $profile build fails without an HTTPS $variableName', ({ profile, apiUrl, variableName }) => {
  expect(() => introspectConfig({ EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    `${variableName} must be an https:// address`,
  );
});
