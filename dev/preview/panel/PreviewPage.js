import './panel.css';

import { theme } from '@kwitek/frontend/src/constants/theme';
import { mapKeys } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import DevPanel from './DevPanel';

const POLL_INTERVAL_MS = 250;
const COLOR_VARIABLES = mapKeys(theme.colors, (color, name) => `--${name}`);

/** The desktop page: the app in a phone-sized frame, with the dev panel beside it. */
export default function PreviewPage() {
  const frameRef = useRef(null);
  const [{ device, deviceState }, setSnapshot] = useState({});
  const banner = deviceState?.presentedNotifications.at(-1);

  // Polled, because each reload of the frame replaces its device.
  useEffect(() => {
    const intervalId = setInterval(() => {
      const { kwitekDevice } = frameRef.current.contentWindow;
      if (kwitekDevice) setSnapshot({ device: kwitekDevice, deviceState: kwitekDevice.getState() });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <main className="preview-page" style={COLOR_VARIABLES}>
      <div className="phone">
        <iframe ref={frameRef} title="Kwitek" src={window.location.href} />
        {banner && (
          <button
            key={deviceState.presentedNotifications.length}
            className="banner"
            onClick={() => device.openNotification(banner)}
          >
            <strong>{banner.title}</strong>
            <span>{banner.body}</span>
          </button>
        )}
      </div>
      <aside className="dev-panel">{device && <DevPanel device={device} deviceState={deviceState} />}</aside>
    </main>
  );
}
