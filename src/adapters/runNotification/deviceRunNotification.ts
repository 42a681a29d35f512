import type { RunNotificationAdapter } from './types';

export function createRunNotificationAdapter(): RunNotificationAdapter {
  return {};
}
