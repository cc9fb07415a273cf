import { createTestApproval } from './approvals.js';
import { createTestEmail } from './emails.js';
import { createTestGoal } from './goals.js';
import { createProjectMeeting } from './meetings.js';
import { createOtherProject, createTestMember, createTestOwner, createTestPanel } from './members.js';
import { createTestProposal } from './proposals.js';
import {
  createTestComment,
  createTestMessage,
  createTestTicket,
  createTestWorkspace,
  listItems,
  readBody,
  uploadTestFile,
  uploadTestPhoto,
} from './records.js';
import { createTestRelease } from './releases.js';

/** Creates a panel with one record of every kind, and returns their ids as `params` for route paths. */
export async function createScenario(panelOptions) {
  const panel = await createTestPanel(panelOptions);
  const { admin, client, project } = panel;
  const photo = await uploadTestPhoto(admin);
  const ticket = await createTestTicket(admin, project, { photoUrls: [photo.url] });
  // The approval has its own ticket, because `ticket` must accept a new one.
  const approval = await createTestApproval(admin, await createTestTicket(admin, project));
  const proposal = await createTestProposal(panel);
  const inviteFields = { email: createTestEmail(), role: 'client', projectIds: [project.id] };

  const [comment, message, goal, meeting, release, workspace, invite, upload] = await Promise.all([
    createTestComment(admin, ticket),
    createTestMessage(admin, project),
    createTestGoal(admin, project),
    createProjectMeeting(panel, { ticketIds: [ticket.id] }),
    createTestRelease(admin, project),
    createTestWorkspace(admin, 'Internal'),
    readBody(admin.post('/invites').send(inviteFields)),
    uploadTestFile(admin),
    createTestComment(client, ticket),
  ]);
  const [notification] = await listItems(admin, '/notifications');

  const params = {
    projectId: project.id,
    ticketId: ticket.id,
    commentId: comment.id,
    approvalId: approval.id,
    messageId: message.id,
    goalId: goal.id,
    meetingId: meeting.id,
    proposalId: proposal.id,
    releaseId: release.id,
    fileName: release.files[0].name,
    mediaId: photo.url.split('/').at(-1),
    uploadId: upload.url.split('/').at(-1),
    workspaceId: workspace.id,
    inviteId: invite.id,
    notificationId: notification.id,
    userId: client.id,
  };
  return { ...panel, invite, params };
}

/** Creates the callers who have no access to the scenario's project. */
export async function createOutsiders({ admin, panelId }) {
  const otherAdmin = await createTestOwner();
  const { otherClient } = await createOtherProject(admin);
  const removedMember = await createTestMember(panelId, 'team');
  await readBody(admin.delete(`/members/${removedMember.id}`));
  return { otherAdmin, otherClient, removedMember };
}
