import Constants from 'expo-constants';

import { registerPhoneApp } from './src/registerPhoneApp';
import { deviceServices } from './src/services/device';

const { apiUrl, privacyPolicyUrl, supportEmail } = Constants.expoConfig.extra;
if (!apiUrl || !privacyPolicyUrl || !supportEmail) {
  throw new Error(
    'EXPO_PUBLIC_API_URL, EXPO_PUBLIC_PRIVACY_POLICY_URL and EXPO_PUBLIC_SUPPORT_EMAIL must be set when the app is built',
  );
}

registerPhoneApp({ apiUrl: apiUrl.replace(/\/$/, ''), services: deviceServices });
