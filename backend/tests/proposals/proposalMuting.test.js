import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestMeeting, listMeetingNotifications, updateTestAttendance } from '../helpers/meetings.js';
import { createTestPanel } from '../helpers/members.js';
import { createTestProposal } from '../helpers/proposals.js';
import { readBody } from '../helpers/records.js';

async function createPanelMutedByAdmin() {
  const panel = await createTestPanel();
  const { admin, project } = panel;
  await readBody(admin.patch(`/projects/${project.id}/notification-settings`).send({ isMuted: true }));
  return panel;
}

test('a call request reaches an admin who has muted its project', async () => {
  const panel = await createPanelMutedByAdmin();

  await createTestProposal(panel);

  assert.equal((await listMeetingNotifications(panel.admin, 'proposal_call')).length, 1);
});

test("a suggested time for a removed organizer's meeting reaches an admin who has muted its project", async () => {
  const panel = await createPanelMutedByAdmin();
  const { admin, team, client, project } = panel;
  const meeting = await createTestMeeting(team, { projectId: project.id, participantIds: [client.id] });
  await readBody(admin.delete(`/members/${team.id}`));
  await updateTestAttendance(client, meeting, { rsvpStatus: 'declined' });

  await createTestProposal(panel, { meetingId: meeting.id });

  assert.equal((await listMeetingNotifications(admin, 'proposal_move')).length, 1);
});
