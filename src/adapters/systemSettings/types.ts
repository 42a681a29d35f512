export interface SystemSettingsAdapter {
  /** Opens the page with this app's permissions. */
  openAppSettings(): Promise<void>;
  /** Opens the page nearest to the phone's location switch. */
  openLocationSettings(): Promise<void>;
}
