import type { PushGateway } from '@/services/PushGateway';

export class FakePushGateway implements PushGateway {
  register = async () => null;
  onOpen = () => () => {};
}
