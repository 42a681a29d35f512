import type { RunNotificationAdapter } from '../../src/adapters/runNotification/types';

export type FakeRunNotificationAdapter = RunNotificationAdapter;

export function createFakeRunNotificationAdapter(): FakeRunNotificationAdapter {
  return {};
}
