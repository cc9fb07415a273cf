import { registerRootComponent } from 'expo';

import App from '../App';
import { createAppRuntime } from './services/appRuntime';
import { registerBackgroundTask } from './services/device/backgroundTask';
import { syncMeetingsInBackground } from './services/sync/meetingSync.thunks';

/** Must run at module scope: when the system starts the background task, no component is mounted. */
export function registerPhoneApp({ apiUrl, services }) {
  const runtime = createAppRuntime({ apiUrl, services });

  registerBackgroundTask(() => syncMeetingsInBackground(runtime));
  registerRootComponent(() => <App runtime={runtime} />);
}
