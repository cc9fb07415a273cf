import { inviteMember, signUpAdmin } from '../server/apiClient.js';
import { meetings } from './data/meetings.js';
import { mobileApp } from './data/mobileApp.js';
import { onlineShop } from './data/onlineShop.js';
import { proposals } from './data/proposals.js';
import { studioRebrand, summerCampaign } from './data/smallProjects.js';
import { website } from './data/website.js';
import { createMeetingSteps, createProposalStep } from './meetingSteps.js';
import { listProjectSteps, uploadImage } from './projectSteps.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';
import { runTimeline } from './timeline.js';

// In order of creation; the app lists the newest first.
const PROJECTS = [summerCampaign, studioRebrand, onlineShop, mobileApp, website];
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

function createProfile({ email, name }) {
  return { email, name, password: TEST_PASSWORD, language: 'en', timeZone };
}

/** Makes Anna the client of a second agency, so that her Settings offer two panels. */
async function createPrintShop(apiUrl) {
  const admin = await signUpAdmin(
    apiUrl,
    createProfile({ email: 'ewa@fableprint.example', name: 'Ewa Lis' }),
  );
  await admin.patch('/panel', { name: 'Fable Print' });
  const coverUrl = await uploadImage(admin, 'duskPhoto');
  const project = await admin.post('/projects', { name: 'Postcards', coverUrl });
  const anna = await inviteMember(admin, {
    ...createProfile(TEST_LOGINS.anna),
    role: 'client',
    projectIds: [project.id],
  });
  const ticket = await anna.post('/tickets', {
    projectId: project.id,
    title: 'Reprint 500 cards on matte paper',
    category: 'change',
  });
  await admin.post(`/tickets/${ticket.id}/comments`, { text: 'The proof goes out by courier tomorrow.' });
}

async function createWorkspaces(admin) {
  const { items } = await admin.get('/workspaces');
  return {
    Clients: await admin.patch(`/workspaces/${items[0].id}`, { name: 'Clients' }),
    Retainers: await admin.post('/workspaces', { name: 'Retainers' }),
    Internal: await admin.post('/workspaces', { name: 'Internal' }),
  };
}

async function createStudio(apiUrl) {
  const { olga: adminLogin, ...invitedLogins } = TEST_LOGINS;
  const olga = await signUpAdmin(apiUrl, createProfile(adminLogin));
  await olga.patch('/panel', { name: 'Northline Studio' });
  const workspaces = await createWorkspaces(olga);
  const studio = { members: { olga }, projectIds: {}, ticketIds: {}, meetingIds: {} };

  for (const { name, workspace, cover } of PROJECTS) {
    const coverUrl = cover && (await uploadImage(olga, cover));
    const { id } = await olga.post('/projects', { name, coverUrl, workspaceId: workspaces[workspace].id });
    studio.projectIds[name] = id;
  }
  for (const [memberKey, login] of Object.entries(invitedLogins)) {
    const projects = PROJECTS.filter(({ clients }) => clients.includes(memberKey));
    const projectIds = projects.map(({ name }) => studio.projectIds[name]);
    studio.members[memberKey] = await inviteMember(olga, {
      ...createProfile(login),
      role: login.role,
      projectIds,
    });
  }
  await olga.post('/invites', {
    email: 'piotr@tatralodge.example',
    role: 'client',
    projectIds: [studio.projectIds[website.name]],
  });
  return studio;
}

/** Fills an empty database, through the API at `apiUrl`, with five weeks of a small studio's work. */
export async function seedDatabase(apiUrl) {
  // Sign-in opens the panel that was used last, so the studio is created second.
  await createPrintShop(apiUrl);
  const studio = await createStudio(apiUrl);
  const { members, projectIds } = studio;

  function archiveCampaign() {
    return members.olga.patch(`/projects/${projectIds[summerCampaign.name]}`, { archived: true });
  }

  function markNotificationsRead() {
    return Promise.all(Object.values(members).map((member) => member.post('/notifications/read-all', {})));
  }

  await runTimeline([
    ...PROJECTS.flatMap((project) => listProjectSteps(studio, project)),
    ...meetings.flatMap((meeting) => createMeetingSteps(studio, meeting)),
    ...proposals.map((proposal) => createProposalStep(studio, proposal)),
    { at: '-15d 17:00', run: archiveCampaign },
    { at: '-1d 18:00', run: markNotificationsRead },
  ]);
}
