export interface RunNotificationContent {
  title: string;
  body: string;
}

export interface RunNotificationAdapter {
  /** The shortest time between two routine updates on this platform. */
  updateIntervalMs: number;
  /** Resolves to whether notifications are allowed. Must be called before location updates first start. */
  requestPermission(): Promise<boolean>;
  /** Shows the notification, or replaces its content. */
  showNotification(content: RunNotificationContent): Promise<void>;
  dismissNotification(): Promise<void>;
}
