import { APP_URL_PREFIX } from '@kwitek/common';
import { format } from 'date-fns/format';
import { sortBy } from 'es-toolkit';

import OptionGroup from './OptionGroup';
import RecordList from './RecordList';

const PERMISSION_LABELS = { calendar: 'Calendar', camera: 'Camera', notifications: 'Notifications' };
const STATUS_LABELS = { undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied' };
const PLATFORM_LABELS = { ios: 'iOS', android: 'Android' };

function formatInstant(instant) {
  return format(instant, 'EEE d MMM, HH:mm');
}

/** Another origin has its own storage, and so its own sign-in. */
function getSecondPhoneUrl() {
  const url = new URL(window.location.href);
  url.hostname = url.hostname === 'localhost' ? '127.0.0.1' : 'localhost';
  return url.href;
}

export default function DevPanel({ device, deviceState }) {
  const { permissions, calendarPlatform, calendar, pushes, scheduledNotifications } = deviceState;

  function describeEvent({ title, startDate, calendarId }) {
    const calendarTitle = calendar.calendars.find(({ id }) => id === calendarId)?.title;
    return { title, detail: `${formatInstant(startDate)} · ${calendarTitle}` };
  }

  function openPastedLink() {
    const [, fragment] = window.prompt('Paste a link from a mail or from Copy link')?.split('#') ?? [];
    if (fragment) device.openUrl(APP_URL_PREFIX + fragment.trim());
  }

  function describePush(push) {
    return { title: push.title, detail: push.body, onClick: () => device.openNotification(push) };
  }

  return (
    <>
      <header>
        <h1>Device</h1>
        <a href={getSecondPhoneUrl()} target="_blank" rel="noreferrer">
          Open a second phone
        </a>
      </header>
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <OptionGroup
          key={name}
          label={label}
          labelsByValue={STATUS_LABELS}
          value={permissions[name]}
          onChange={(status) => device.setPermission(name, status)}
        />
      ))}
      <OptionGroup
        label="Calendar mode"
        labelsByValue={PLATFORM_LABELS}
        value={calendarPlatform}
        onChange={device.setCalendarPlatform}
      />
      <RecordList title="Links" records={[{ title: 'Open a link…', onClick: openPastedLink }]} />
      <RecordList title="Received pushes" records={pushes.map(describePush).reverse()} />
      <RecordList
        title="Calendar events"
        records={sortBy(calendar.events, ['startDate']).map(describeEvent)}
      />
      <RecordList
        title="Scheduled reminders"
        records={scheduledNotifications.map(({ title, date }) => ({ title, detail: formatInstant(date) }))}
      />
      <RecordList
        title="Opened links and shared text"
        records={[...deviceState.openedLinks, ...deviceState.sharedTexts].map((detail) => ({ detail }))}
      />
    </>
  );
}
