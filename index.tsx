import './global.css';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { deviceServices } from '@/services/native';
import { reportError, startCrashReports } from '@/services/native/crashReports';
import { nativePushGateway } from '@/services/native/pushGateway';
import type { Services } from '@/services/Services';
import { Root } from '@/shell/Root';

const { apiUrl, sentryDsn } = Constants.expoConfig?.extra ?? {};

startCrashReports(sentryDsn);
if (!apiUrl) throw new Error('extra.apiUrl is missing. Set API_URL when building the app.');

const services: Services = {
  ...deviceServices,
  apiUrl,
  pushGateway: nativePushGateway,
  reportError,
};

registerRootComponent(() => <Root services={services} />);
