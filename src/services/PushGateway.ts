/** `requestable`: the system can still show its prompt. `denied`: only its settings can grant it. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

export interface PushGateway {
  readonly platform: 'ios' | 'android';
  /** Never shows the system prompt. */
  getPermission(): Promise<PushPermission>;
  /** Requests the permission, then resolves to the device token, or to null when it is refused. */
  register(): Promise<string | null>;
  /** Calls `handler` when the device token changes. Returns the function that unsubscribes. */
  onTokenChange(handler: () => void): () => void;
  /**
   * Calls `handler` when the user opens a push, and at once for a push that launched the app.
   * Returns the function that unsubscribes.
   */
  onOpen(handler: (adId: string) => void): () => void;
  /** Removes this app's delivered notifications from the phone. */
  dismissAll(): Promise<void>;
}
