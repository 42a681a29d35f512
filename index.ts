import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createClockAdapter } from './src/adapters/clock/deviceClock';
import { createConnectivityAdapter } from './src/adapters/connectivity/deviceConnectivity';
import { createDatePickerAdapter } from './src/adapters/datePicker/deviceDatePicker';
import { createFilePickerAdapter } from './src/adapters/filePicker/deviceFilePicker';
import { createHealthStoreAdapter } from './src/adapters/healthStore/deviceHealthStore';
import { createImageCaptureAdapter } from './src/adapters/imageCapture/deviceImageCapture';
import { createLocationAdapter } from './src/adapters/location/deviceLocation';
import { createMapViewAdapter } from './src/adapters/mapView/deviceMapView';
import { createPhotoLibraryAdapter } from './src/adapters/photoLibrary/devicePhotoLibrary';
import { createPlatformSignInAdapter } from './src/adapters/platformSignIn/devicePlatformSignIn';
import { createRunNotificationAdapter } from './src/adapters/runNotification/deviceRunNotification';
import { createSharingAdapter } from './src/adapters/sharing/deviceSharing';
import { createSpeechAdapter } from './src/adapters/speech/deviceSpeech';
import { createSystemSettingsAdapter } from './src/adapters/systemSettings/deviceSystemSettings';
import { createTokenStorageAdapter } from './src/adapters/tokenStorage/deviceTokenStorage';
import { createServices } from './src/services/createServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the Chipless server');

// Module scope: a background launch runs this file to define the location task, and mounts no component.
const services = createServices(
  {
    clock: createClockAdapter(),
    connectivity: createConnectivityAdapter(),
    datePicker: createDatePickerAdapter(),
    filePicker: createFilePickerAdapter(),
    healthStore: createHealthStoreAdapter(),
    imageCapture: createImageCaptureAdapter(),
    location: createLocationAdapter(),
    mapView: createMapViewAdapter(),
    photoLibrary: createPhotoLibraryAdapter(),
    platformSignIn: createPlatformSignInAdapter(),
    runNotification: createRunNotificationAdapter(),
    sharing: createSharingAdapter(),
    speech: createSpeechAdapter(),
    systemSettings: createSystemSettingsAdapter(),
    tokenStorage: createTokenStorageAdapter(),
  },
  { baseUrl: apiUrl.replace(/\/$/, '') },
);

registerRootComponent(() => createElement(App, { services }));
