import Constants from 'expo-constants';

import { registerPhoneApp } from './src/registerPhoneApp';
import { deviceServices } from './src/services/device';

const apiUrl = Constants.expoConfig.extra.apiUrl?.replace(/\/$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

registerPhoneApp({ apiUrl, services: deviceServices });
