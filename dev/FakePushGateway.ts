import axios from 'axios';
import { randomUUID } from 'expo-crypto';

import type { KeyValueStore } from '@/services/KeyValueStore';
import type { PushGateway, PushPermission } from '@/services/PushGateway';

const TOKEN_KEY = 'fake-push-token';
const PERMISSION_KEY = 'fake-push-permission';
/** Store `denied` under this key, and the next permission request is refused. */
const PROMPT_ANSWER_KEY = 'fake-push-prompt-answer';
const LAST_SENT_AT_KEY = 'fake-push-last-sent-at';

const POLL_INTERVAL_MS = 1000;

export interface RecordedPush {
  adId: string;
  title: string;
  body: string;
  sentAt: string;
}

/** Delivers the pushes that the development server recorded for this device's token. */
export class FakePushGateway implements PushGateway {
  readonly platform = 'android';
  private readonly openHandlers = new Set<(adId: string) => void>();
  private showPush: (push: RecordedPush | null) => void = () => {};

  constructor(
    private readonly apiUrl: string,
    private readonly preferences: KeyValueStore,
  ) {}

  async getPermission(): Promise<PushPermission> {
    return (this.preferences.getItem(PERMISSION_KEY) ?? 'requestable') as PushPermission;
  }

  async register(): Promise<string | null> {
    if ((await this.getPermission()) === 'requestable') {
      const answer = this.preferences.getItem(PROMPT_ANSWER_KEY) ?? 'granted';
      this.preferences.setItem(PERMISSION_KEY, answer);
    }
    if ((await this.getPermission()) !== 'granted') return null;
    const token = this.preferences.getItem(TOKEN_KEY) ?? `fake-${randomUUID()}`;
    this.preferences.setItem(TOKEN_KEY, token);
    return token;
  }

  /** A fake token never changes. */
  onTokenChange(): () => void {
    return () => {};
  }

  onOpen(handler: (adId: string) => void): () => void {
    this.openHandlers.add(handler);
    return () => this.openHandlers.delete(handler);
  }

  async dismissAll(): Promise<void> {
    this.showPush(null);
  }

  openPush(push: RecordedPush): void {
    this.showPush(null);
    this.openHandlers.forEach((handler) => handler(push.adId));
  }

  /** Passes each new push to `showPush`, and null to hide it. Returns the function that stops. */
  startPolling(showPush: (push: RecordedPush | null) => void): () => void {
    this.showPush = showPush;
    // The server may be restarting, and the next poll asks again.
    const timer = setInterval(() => this.deliverNextPush().catch(() => {}), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  private async deliverNextPush(): Promise<void> {
    const token = this.preferences.getItem(TOKEN_KEY);
    if (token === null) return;
    const { data } = await axios.get<{ items: RecordedPush[] }>(`${this.apiUrl}/dev/pushes`, {
      params: { token },
    });
    const lastSentAt = this.preferences.getItem(LAST_SENT_AT_KEY) ?? '';
    const push = data.items.find(({ sentAt }) => sentAt > lastSentAt);
    if (!push) return;
    this.preferences.setItem(LAST_SENT_AT_KEY, push.sentAt);
    this.showPush(push);
  }
}
