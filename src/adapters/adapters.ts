import type { ClockAdapter } from './clock/types';
import type { ConnectivityAdapter } from './connectivity/types';
import type { DatePickerAdapter } from './datePicker/types';
import type { FilePickerAdapter } from './filePicker/types';
import type { HealthStoreAdapter } from './healthStore/types';
import type { ImageCaptureAdapter } from './imageCapture/types';
import type { LocationAdapter } from './location/types';
import type { MapViewAdapter } from './mapView/types';
import type { PhotoLibraryAdapter } from './photoLibrary/types';
import type { PlatformSignInAdapter } from './platformSignIn/types';
import type { PushGateway } from './push/types';
import type { RunNotificationAdapter } from './runNotification/types';
import type { SharingAdapter } from './sharing/types';
import type { SpeechAdapter } from './speech/types';
import type { SystemSettingsAdapter } from './systemSettings/types';
import type { TokenStorageAdapter } from './tokenStorage/types';

/** The device capabilities that an entry point passes to createServices. */
export interface Adapters {
  clock: ClockAdapter;
  connectivity: ConnectivityAdapter;
  datePicker: DatePickerAdapter;
  filePicker: FilePickerAdapter;
  healthStore: HealthStoreAdapter;
  imageCapture: ImageCaptureAdapter;
  location: LocationAdapter;
  mapView: MapViewAdapter;
  photoLibrary: PhotoLibraryAdapter;
  platformSignIn: PlatformSignInAdapter;
  runNotification: RunNotificationAdapter;
  sharing: SharingAdapter;
  speech: SpeechAdapter;
  systemSettings: SystemSettingsAdapter;
  tokenStorage: TokenStorageAdapter;
  /** Absent in production, which has no push vendor. */
  push?: PushGateway;
}
