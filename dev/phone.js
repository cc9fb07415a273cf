import { registerPhoneApp } from '@kwitek/frontend/src/registerPhoneApp';
import { deviceServices } from '@kwitek/frontend/src/services/device';
import Constants from 'expo-constants';

import { createFakePushService } from './fakes/fakePushService';
import { connectToPushGateway } from './fakes/pushGatewayClient';
import { getServerUrls } from './serverUrls';

const [metroHostname] = Constants.expoConfig.hostUri.split(':');
const { apiUrl, pushGatewayUrl } = getServerUrls(metroHostname);

const fakePushService = createFakePushService({ token: `phone-${Constants.sessionId}` });
connectToPushGateway(pushGatewayUrl, fakePushService);

// Only the transport is fake: the permission and notification taps stay native.
const pushService = {
  ...deviceServices.pushService,
  register: fakePushService.register,
  onReceive: fakePushService.onReceive,
};

registerPhoneApp({ apiUrl, services: { ...deviceServices, pushService } });
