import type { Adapters } from '../../adapters/adapters';

/** Only `granted` allows a run. Its two flags call for a warning when false. */
export type RunPermissions =
  | { status: 'servicesOff' | 'denied' | 'approximate' }
  | { status: 'granted'; hasBackgroundLocation: boolean; hasNotifications: boolean };

/** Asks for "while in use", "all the time" and notifications, in that order. Call it after consent, before every run. */
export async function requestRunPermissions({
  location,
  runNotification,
}: Pick<Adapters, 'location' | 'runNotification'>): Promise<RunPermissions> {
  // With location services off, Android accepts a start and then delivers nothing.
  if (!(await location.areServicesEnabled())) return { status: 'servicesOff' };
  const foregroundPermission = await location.requestForegroundPermission();
  if (foregroundPermission !== 'precise') return { status: foregroundPermission };

  const hasBackgroundLocation = await location.requestBackgroundPermission();
  const hasNotifications = await runNotification.requestPermission();
  return { status: 'granted', hasBackgroundLocation, hasNotifications };
}
