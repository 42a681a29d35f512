import type { Adapters } from '../src/adapters/adapters';
import { createFakeClockAdapter, type FakeClockAdapter } from './fakes/fakeClock';
import { createFakeConnectivityAdapter, type FakeConnectivityAdapter } from './fakes/fakeConnectivity';
import { createFakeDatePickerAdapter } from './fakes/fakeDatePicker';
import { createFakeFilePickerAdapter, type FakeFilePickerAdapter } from './fakes/fakeFilePicker';
import { createFakeHealthStoreAdapter, type FakeHealthStoreAdapter } from './fakes/fakeHealthStore';
import { createFakeImageCaptureAdapter, type FakeImageCaptureAdapter } from './fakes/fakeImageCapture';
import { createFakeLocationAdapter, type FakeLocationAdapter } from './fakes/fakeLocation';
import { createFakePhotoLibraryAdapter, type FakePhotoLibraryAdapter } from './fakes/fakePhotoLibrary';
import { createFakePlatformSignInAdapter, type FakePlatformSignInAdapter } from './fakes/fakePlatformSignIn';
import { createFakePushGateway, type FakePushGateway } from './fakes/fakePush';
import { createFakeRunNotificationAdapter, type FakeRunNotificationAdapter } from './fakes/fakeRunNotification';
import { createFakeSharingAdapter, type FakeSharingAdapter } from './fakes/fakeSharing';
import { createFakeSpeechAdapter, type FakeSpeechAdapter } from './fakes/fakeSpeech';
import { createFakeSystemSettingsAdapter, type FakeSystemSettingsAdapter } from './fakes/fakeSystemSettings';
import { createFakeTokenStorageAdapter } from './fakes/fakeTokenStorage';

export interface FakeAdapters extends Adapters {
  clock: FakeClockAdapter;
  connectivity: FakeConnectivityAdapter;
  filePicker: FakeFilePickerAdapter;
  healthStore: FakeHealthStoreAdapter;
  imageCapture: FakeImageCaptureAdapter;
  location: FakeLocationAdapter;
  photoLibrary: FakePhotoLibraryAdapter;
  platformSignIn: FakePlatformSignInAdapter;
  runNotification: FakeRunNotificationAdapter;
  sharing: FakeSharingAdapter;
  speech: FakeSpeechAdapter;
  systemSettings: FakeSystemSettingsAdapter;
  push: FakePushGateway;
}

export function createFakeAdapters(initialTimeMs: number): FakeAdapters {
  const clock = createFakeClockAdapter(initialTimeMs);
  return {
    clock,
    connectivity: createFakeConnectivityAdapter(),
    datePicker: createFakeDatePickerAdapter(),
    filePicker: createFakeFilePickerAdapter(),
    healthStore: createFakeHealthStoreAdapter(clock),
    imageCapture: createFakeImageCaptureAdapter(),
    location: createFakeLocationAdapter(clock),
    mapView: { TileMap: null },
    photoLibrary: createFakePhotoLibraryAdapter(),
    platformSignIn: createFakePlatformSignInAdapter(),
    runNotification: createFakeRunNotificationAdapter(),
    sharing: createFakeSharingAdapter(),
    speech: createFakeSpeechAdapter(),
    systemSettings: createFakeSystemSettingsAdapter(),
    tokenStorage: createFakeTokenStorageAdapter(),
    push: createFakePushGateway(),
  };
}
