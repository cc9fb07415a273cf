import { registerRootComponent } from 'expo';

import App from '../App';
import { createAppRuntime } from './services/appRuntime';
import { runBackgroundTask } from './services/backgroundRun';
import { registerBackgroundTask } from './services/device/backgroundTask';

/** Must run at module scope: when the system starts the background task, no component is mounted. */
export function registerPhoneApp({ apiUrl, services }) {
  const runtime = createAppRuntime({ apiUrl, services });

  registerBackgroundTask(() => runBackgroundTask(runtime));
  registerRootComponent(() => <App runtime={runtime} />);
}
