import '@expo/metro-runtime';
import './preview.css';

import App from '@kwitek/frontend/App';
import { createAppRuntime } from '@kwitek/frontend/src/services/appRuntime';
import { registerRootComponent } from 'expo';

import { connectToPushGateway } from '../fakes/pushGatewayClient';
import { getServerUrls } from '../serverUrls';
import { suppressClicksAfterDrag } from './dragClicks';
import PreviewPage from './panel/PreviewPage';
import { createPreviewDevice } from './previewDevice';

const MIN_PANEL_WINDOW_WIDTH = 820;

function registerApp() {
  // End-to-end tests define `kwitekPreviewConfig` before the page loads.
  const { apiUrl, pushGatewayUrl, deviceSettings } =
    window.kwitekPreviewConfig ?? getServerUrls(window.location.hostname);
  const device = createPreviewDevice(deviceSettings);
  connectToPushGateway(pushGatewayUrl, device.services.pushService);
  // The dev panel and end-to-end tests drive the device through this global.
  window.kwitekDevice = device;

  suppressClicksAfterDrag();
  const runtime = createAppRuntime({ apiUrl, services: device.services });
  registerRootComponent(() => <App runtime={runtime} />);
}

// A wide window gets the dev panel, and loads this page again in a phone-sized frame.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  registerRootComponent(PreviewPage);
} else {
  registerApp();
}
