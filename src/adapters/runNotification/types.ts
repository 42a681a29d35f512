export type RunNotificationAdapter = object;
