import { createProjectMeeting, createTestSeries } from './meetings.js';
import { createTestPanel } from './members.js';

/** The client takes part in five of the project's six upcoming meetings. */
export async function createPanelWithMeetings() {
  const panel = await createTestPanel();
  await createTestSeries(panel, { notes: 'Budget', location: 'Room 2' });
  await createProjectMeeting(panel, { title: 'Launch', startAt: '2090-01-10T12:00:00.000Z' });
  await createProjectMeeting(panel, { title: 'Pricing', participantIds: [panel.team.id] });
  await createProjectMeeting(panel, { title: 'Kickoff', startAt: '2020-01-06T09:00:00.000Z' });
  return panel;
}
