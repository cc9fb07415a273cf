import { createDeviceCalendar } from '../../frontend/src/services/device/deviceCalendar';
import { DEFAULT_CALENDARS } from './defaultCalendars';
import { createFakeExpoCalendar } from './fakeExpoCalendar';
import { createObservableState } from './observableState';

function patchRecord(records, id, fields) {
  return records.map((record) => (record.id === id ? { ...record, ...fields } : record));
}

/** The phone's calendar data, with the changes that its user can make outside the app. */
function createCalendarDatabase(initialState) {
  const { getState, setState, subscribe } = createObservableState(initialState);

  function insertRecord(collectionName, fields) {
    const { nextId, [collectionName]: records } = getState();
    const record = { id: String(nextId), ...fields };
    setState({ nextId: nextId + 1, [collectionName]: [...records, record] });
    return record.id;
  }

  return {
    getState,
    subscribe,
    /** `permission` is `granted`, `undetermined`, `denied` (the app can ask again) or `blocked`. */
    setPermission: (permission) => setState({ permission }),
    /** `promptResponse` is `allow` or `deny`. */
    setPromptResponse: (promptResponse) => setState({ promptResponse }),

    addEvent: (fields) =>
      insertRecord('events', { calendarId: 'work', allDay: false, alarms: [], ...fields }),
    editEvent: (id, fields) => setState({ events: patchRecord(getState().events, id, fields) }),
    removeEvent: (id) => setState({ events: getState().events.filter((event) => event.id !== id) }),

    addCalendar: (fields) => insertRecord('calendars', fields),
    editCalendar: (id, fields) => setState({ calendars: patchRecord(getState().calendars, id, fields) }),
    removeCalendar: (id) =>
      setState({
        calendars: getState().calendars.filter((calendar) => calendar.id !== id),
        events: getState().events.filter((event) => event.calendarId !== id),
      }),
  };
}

/** The app's real `deviceCalendar` wrapper over a fake native module, plus the controls of its database. */
export function createFakeDeviceCalendar({ platform = 'ios', initialState } = {}) {
  const database = createCalendarDatabase({
    permission: 'undetermined',
    promptResponse: 'allow',
    calendars: DEFAULT_CALENDARS[platform],
    events: [],
    nextId: 1,
    ...initialState,
  });
  return { ...createDeviceCalendar(createFakeExpoCalendar(database, platform), platform), ...database };
}
