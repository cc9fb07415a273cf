import { screen } from '@testing-library/react-native';
import FirstClientPrompt from '../../src/components/projects/FirstClientPrompt';
import ProjectCard from '../../src/components/projects/ProjectCard';
import { pressButton } from '../helpers/interactions';
import { listRequests } from '../helpers/mockApi';
import { buildProject } from '../helpers/records';
import { getCurrentRoute, renderComponent } from '../helpers/renderScreen';
import { buildInvite, mockPanelLists } from '../members/memberFixtures';

function renderPrompt({ role, ...projectFields } = {}) {
  return renderComponent(<FirstClientPrompt project={buildProject(projectFields)} />, { role });
}

test('opens the invite editor with the project selected', async () => {
  await renderPrompt();

  await pressButton(/Invite a client/);

  expect(getCurrentRoute()).toMatchObject({ name: 'InviteEditor', params: { projectIds: ['project-1'] } });
});

test("lists only this project's invites", async () => {
  const otherInvite = buildInvite({ id: 'invite-2', email: 'ewa@example.com', projectIds: ['project-2'] });
  mockPanelLists({ invites: [buildInvite(), otherInvite] });

  await renderPrompt();

  expect(screen.getByText(/@example.com/)).toHaveTextContent('piotr@example.com');
});

test.each([FirstClientPrompt, ProjectCard])(
  'says that the invited client of a project with tickets has not joined (%#)',
  async (Component) => {
    mockPanelLists({ invites: [buildInvite()] });

    await renderComponent(<Component project={buildProject({ openCount: 1 })} />);

    expect(screen.getByText(/Client hasn’t joined yet/)).toBeOnTheScreen();
  },
);

test.each([{ openCount: 1 }, { doneCount: 1 }])('is hidden without an invite for %j', async (options) => {
  await renderPrompt(options);

  expect(screen.queryByText(/client/i)).toBeNull();
});

test.each([{ role: 'team' }, { clientIds: ['user-anna'] }, { archived: true }])(
  'is hidden and requests no invites for %j',
  async (options) => {
    await renderPrompt(options);

    expect(screen.queryByText('Invite a client')).toBeNull();
    expect(listRequests('GET', '/invites')).toEqual([]);
  },
);
