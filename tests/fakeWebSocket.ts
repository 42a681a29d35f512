/** Replaces the global WebSocket, so that no test opens a connection. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly url: string;
  isClosed = false;
  onmessage: ((event: { data: string }) => void) | null = null;
  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }

  /** Like React Native on Android, it also opens a socket that was closed during the handshake. */
  completeHandshake() {
    this.isClosed = false;
    this.onopen?.();
  }

  receiveMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

export function getLatestSocket() {
  const socket = FakeWebSocket.instances.at(-1);
  if (!socket) throw new Error('No WebSocket was opened');
  return socket;
}

beforeEach(() => {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});
