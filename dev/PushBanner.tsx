import type { FakePushGateway } from './FakePushGateway';

export function PushBanner(_props: { pushGateway: FakePushGateway }) {
  return null;
}
