import type { PushGateway, PushMessage } from '../../src/adapters/push/types';

export interface FakePushGateway extends PushGateway {
  /** Delivers `message`, provided that the app has registered. */
  emitMessage(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const listeners = new Set<(message: PushMessage) => void>();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage(message) {
      if (isRegistered) listeners.forEach((listener) => listener(message));
    },
  };
}
