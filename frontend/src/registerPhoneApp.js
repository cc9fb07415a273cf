import { registerRootComponent } from 'expo';

import App from '../App';
import { registerBackgroundTask } from './services/device/backgroundTask';
import { createAppRuntime } from './store/appRuntime';
import { syncMeetingsInBackground } from './store/meetingSync.thunks';

/** Must run at module scope: when the system starts the background task, no component is mounted. */
export function registerPhoneApp({ apiUrl, services }) {
  const runtime = createAppRuntime({ apiUrl, services });

  registerBackgroundTask(() => syncMeetingsInBackground(runtime));
  registerRootComponent(() => <App runtime={runtime} />);
}
