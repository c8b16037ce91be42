/** The Socket.IO connections that the app has open. */
export const openSockets = new Set<FakeSocket>();

export class FakeSocket {
  private readonly listeners = new Map<string, () => void>();

  constructor(readonly options: { auth: { token: string } }) {
    openSockets.add(this);
  }

  on(eventName: string, listener: () => void) {
    this.listeners.set(eventName, listener);
  }

  disconnect() {
    openSockets.delete(this);
  }

  receiveEvent(eventName: string) {
    this.listeners.get(eventName)?.();
  }
}
