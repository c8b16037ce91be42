import type { PushGateway } from '../PushGateway';

export const nativePushGateway: PushGateway = {
  register: async () => null,
  onOpen: () => () => {},
};
