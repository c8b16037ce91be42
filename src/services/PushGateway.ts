export interface PushGateway {
  /** Asks for permission if it is undetermined. Resolves to null when it is denied. */
  register(): Promise<string | null>;
  /** Calls `handler` when the user opens a push. Returns the function that unsubscribes. */
  onOpen(handler: (adId: string) => void): () => void;
}
