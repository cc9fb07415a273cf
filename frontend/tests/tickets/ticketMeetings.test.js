import { screen } from '@testing-library/react-native';
import { pressButton } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildPage } from '../helpers/records';
import { getCurrentRoute } from '../helpers/renderScreen';
import { renderTicketDetail, TICKET_URL } from './ticketFixtures';

const NEXT_MEETING = {
  id: 'meeting-1',
  title: 'Review',
  startAt: '2027-01-14T10:00:00.000Z',
  seriesId: null,
};
const LATER_MEETING = { ...NEXT_MEETING, id: 'meeting-2', startAt: '2027-01-21T10:00:00.000Z' };

function renderTicketMeetings(meetings) {
  mockApi.onGet(`${TICKET_URL}/meetings`).reply(200, buildPage(meetings));
  return renderTicketDetail({ role: 'client' });
}

test('opens an upcoming meeting', async () => {
  await renderTicketMeetings([NEXT_MEETING]);

  await pressButton(/Review/);

  expect(getCurrentRoute()).toMatchObject({ name: 'MeetingDetail', params: { meetingId: 'meeting-1' } });
});

test('lists separate meetings with equal titles', async () => {
  await renderTicketMeetings([NEXT_MEETING, LATER_MEETING]);

  expect(screen.getAllByText('Review')).toHaveLength(2);
});

test('lists only the next occurrence of a series, also if a later one was renamed', async () => {
  await renderTicketMeetings([
    { ...NEXT_MEETING, seriesId: 'series-1' },
    { ...LATER_MEETING, seriesId: 'series-1', title: 'Renamed' },
  ]);

  expect(screen.getByText('Review')).toBeVisible();
  expect(screen.queryByText('Renamed')).toBeNull();
});

test('plans a meeting with the ticket on its agenda', async () => {
  await renderTicketDetail({ role: 'team' });

  await pressButton('More actions');
  await pressButton('Plan a meeting about it');

  expect(getCurrentRoute()).toMatchObject({
    name: 'MeetingEditor',
    params: { projectId: 'project-1', ticketIds: ['ticket-1'] },
  });
});

test('lists an ended meeting with its summary in the activity, and not as upcoming', async () => {
  const interval = { startAt: '2027-01-11T09:00:00.000Z', endAt: '2027-01-11T10:00:00.000Z' };
  await renderTicketMeetings([{ ...NEXT_MEETING, ...interval, summaryExcerpt: 'Two banners' }]);

  expect(screen.getByRole('button', { name: /Review/ })).toHaveTextContent(/Two banners/);
  expect(screen.queryByText('Upcoming meetings')).toBeNull();
});
