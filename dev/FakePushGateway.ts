import type { KeyValueStore } from '@/services/KeyValueStore';
import type { PushGateway } from '@/services/PushGateway';

export class FakePushGateway implements PushGateway {
  constructor(
    readonly apiUrl: string,
    readonly preferences: KeyValueStore,
  ) {}
  register = async () => null;
  onOpen = () => () => {};
}
