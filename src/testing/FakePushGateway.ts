import type { PushGateway, PushPermission } from '@/services/PushGateway';

export class FakePushGateway implements PushGateway {
  readonly platform = 'android';
  permission: PushPermission = 'requestable';
  /** What the user answers when the system prompt is shown. */
  promptAnswer: PushPermission = 'granted';
  promptCount = 0;
  token = 'test-push-token';
  dismissAll = jest.fn(async () => {});

  private readonly tokenHandlers = new Set<() => void>();
  private readonly openHandlers = new Set<(adId: string) => void>();

  async getPermission() {
    return this.permission;
  }

  async register() {
    if (this.permission === 'requestable') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission === 'granted' ? this.token : null;
  }

  onTokenChange(handler: () => void) {
    this.tokenHandlers.add(handler);
    return () => void this.tokenHandlers.delete(handler);
  }

  onOpen(handler: (adId: string) => void) {
    this.openHandlers.add(handler);
    return () => void this.openHandlers.delete(handler);
  }

  changeToken(token: string) {
    this.token = token;
    this.tokenHandlers.forEach((handler) => handler());
  }

  openPush(adId: string) {
    this.openHandlers.forEach((handler) => handler(adId));
  }
}
