import MeetingDetailScreen from '../../src/screens/meetings/MeetingDetailScreen';
import MeetingEditorScreen from '../../src/screens/meetings/MeetingEditorScreen';
import { pressButton, pressControl } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildMember, buildPage, buildPerson, buildProject } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';

export const MEETING_URL = '/meetings/meeting-1';
export const OLGA = buildPerson({ id: 'user-1', name: 'Olga Petrova' });
export const MAREK = buildPerson({ id: 'user-marek', name: 'Marek Nowak' });
export const PAST_INTERVAL = { startAt: '2027-01-11T09:00:00.000Z', endAt: '2027-01-11T10:00:00.000Z' };
export const SYNCED_ATTENDANCE = { rsvpStatus: null, reminderMinutes: 15, syncToDevice: true };
export const SERIES_FIELDS = {
  seriesId: 'series-1',
  recurrence: { frequency: 'weekly', occurrenceCount: 12, occurrenceNumber: 2 },
};

export function buildMeeting(fields) {
  return {
    id: 'meeting-1',
    panelId: 'panel-1',
    projectId: 'project-1',
    projectName: 'Website',
    organizerId: MAREK.id,
    title: 'Weekly review',
    startAt: '2027-01-13T09:00:00.000Z',
    endAt: '2027-01-13T10:30:00.000Z',
    timeZone: 'Europe/Warsaw',
    utcOffsetMinutes: 60,
    reminderMinutes: 15,
    ownReminderMinutes: null,
    location: null,
    callUrl: null,
    notes: null,
    seriesId: null,
    recurrence: null,
    participantIds: [MAREK.id, OLGA.id],
    participants: [
      { user: MAREK, rsvpStatus: 'accepted' },
      { user: OLGA, rsvpStatus: null },
    ],
    ticketIds: [],
    tickets: [],
    attendance: { rsvpStatus: null, reminderMinutes: 15, syncToDevice: false },
    ...fields,
  };
}

/** Mocks the responses to reads and writes of the meeting. A write does not change later responses. */
export function mockMeeting(fields) {
  const meeting = buildMeeting(fields);
  mockApi.onGet(MEETING_URL).reply(200, meeting);
  mockApi.onPatch(MEETING_URL).reply(200, meeting);
  mockApi.onPatch(`${MEETING_URL}/attendance`).reply(200, meeting);
  mockApi.onDelete(MEETING_URL).reply(204);
}

export function renderDetail(fields, options) {
  mockMeeting(fields);
  return renderScreen(MeetingDetailScreen, { params: { meetingId: 'meeting-1' }, ...options });
}

export function renderEditor(params, options) {
  const members = [
    buildMember({ user: OLGA, role: 'admin', projectIds: [] }),
    buildMember({ user: MAREK, role: 'team', projectIds: [] }),
    buildMember(),
    buildMember({ user: buildPerson({ id: 'user-jan', name: 'Jan Lis' }), projectIds: ['project-2'] }),
  ];
  mockApi.onGet('/members').reply(200, buildPage(members));
  mockApi
    .onGet('/projects')
    .reply(200, buildPage([buildProject(), buildProject({ id: 'project-2', name: 'Shop' })]));
  mockApi.onPost('/meetings').reply(201, buildMeeting());
  return renderScreen(MeetingEditorScreen, { params, ...options });
}

export function renderMeetingEditor(fields) {
  mockMeeting(fields);
  return renderEditor({ meetingId: 'meeting-1' });
}

export async function selectOption(rowName, optionName) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

export function pickDateTime(services, pillName, localTime) {
  services.dateTimePicker.setNextValue(new Date(localTime));
  return pressButton(pillName);
}
