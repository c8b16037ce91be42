import Constants from 'expo-constants';

import { deviceServices } from '@/services/native';
import type { Services } from '@/services/Services';
import { Root } from '@/shell/Root';

import { getDevelopmentApiUrl } from './apiUrl';
import { FakePushGateway } from './FakePushGateway';
import { PushBanner } from './PushBanner';

const apiUrl = getDevelopmentApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
const pushGateway = new FakePushGateway(apiUrl, deviceServices.storage.preferences);
const services: Services = { ...deviceServices, apiUrl, pushGateway, reportError: console.error };

export default function NativeRoot() {
  return (
    <Root services={services}>
      <PushBanner pushGateway={pushGateway} />
    </Root>
  );
}
