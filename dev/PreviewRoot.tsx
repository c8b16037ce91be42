import { View } from 'react-native';

import type { Services } from '@/services/Services';
import { Root } from '@/shell/Root';

import { getDevelopmentApiUrl } from './apiUrl';
import { FakePushGateway } from './FakePushGateway';
import { PushBanner } from './PushBanner';
import { fakeLinkOpener } from './preview/fakeLinkOpener';
import { fakeMediaServices } from './preview/fakeMediaServices';
import { FakePager } from './preview/FakePager';
import { fakeSessionTokenStore, fakeStorage } from './preview/fakeStorage';
import { applyPhoneLayout, rightToLeftProps } from './preview/phoneLayout';

applyPhoneLayout();

// End-to-end tests store the address of their own server.
const apiUrl = sessionStorage.getItem('api-url') ?? getDevelopmentApiUrl(location.hostname);
const pushGateway = new FakePushGateway(apiUrl, fakeStorage.preferences);

const services: Services = {
  apiUrl,
  pushGateway,
  storage: fakeStorage,
  sessionTokenStore: fakeSessionTokenStore,
  media: fakeMediaServices,
  linkOpener: fakeLinkOpener,
  Pager: FakePager,
  reportError: console.error,
};

export default function PreviewRoot() {
  return (
    <View {...rightToLeftProps} style={{ flex: 1 }}>
      <Root services={services}>
        <PushBanner pushGateway={pushGateway} />
      </Root>
    </View>
  );
}
