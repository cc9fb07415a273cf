import { screen } from '@testing-library/react-native';
import ProjectDetailScreen from '../../src/screens/projects/ProjectDetailScreen';
import { pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildPage, buildProject, buildTicket } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import {
  getLastListParameters,
  OPEN_STATUSES,
  PROJECT_URL,
  renderTicketsTab,
  TEAM_MEMBER,
} from './ticketFixtures';

const CLOSED_STATUSES = 'done,rejected';

async function selectOptions(fieldName, optionNames) {
  await pressButton(fieldName);
  for (const optionName of optionNames) await pressControl('checkbox', optionName);
  await pressButton('Show tickets');
}

async function selectAssignee(optionName) {
  await pressButton('Assignee');
  await pressControl('radio', optionName);
}

describe('Closed', () => {
  test('requests done and rejected tickets after one press, also if the open ones have a next page', async () => {
    mockApi.onGet('/tickets').reply(200, buildPage([buildTicket()], 'cursor-1'));
    await renderTicketsTab();

    await pressControl('radio', 'Closed');

    expect(getLastListParameters().status).toBe(CLOSED_STATUSES);
  });

  test('lists a rejected ticket, although no counter includes it', async () => {
    const ticket = buildTicket({ title: 'Out of scope', status: 'rejected' });
    mockApi
      .onGet('/tickets')
      .reply(({ params }) => [200, buildPage(params.status === OPEN_STATUSES ? [] : [ticket])]);
    await renderTicketsTab({ project: { openCount: 0, doneCount: 0 } });

    await pressControl('radio', 'Closed');

    expect(screen.getByText('Out of scope')).toBeVisible();
  });

  test('replaces the status filter and keeps the others', async () => {
    await renderTicketsTab();
    await selectOptions('Status', ['Unclear']);
    await selectOptions('Priority', ['High']);

    await pressControl('radio', 'Closed');

    expect(getLastListParameters()).toMatchObject({ status: CLOSED_STATUSES, priority: 'high' });
  });

  test('has its own empty state', async () => {
    await renderTicketsTab();

    await pressControl('radio', 'Closed');

    expect(screen.getByText('No closed tickets')).toBeVisible();
  });
});

test('combines the four filters', async () => {
  await renderTicketsTab();

  await selectOptions('Status', ['Unclear', 'Rejected']);
  await selectOptions('Priority', ['High', 'Urgent']);
  await selectOptions('Category', ['Idea']);
  await selectAssignee('Marek Nowak');

  expect(getLastListParameters()).toMatchObject({
    status: 'unclear,rejected',
    priority: 'high,urgent',
    category: 'idea',
    assigneeId: TEAM_MEMBER.id,
  });
});

test('unchecks Open while the status filter is set', async () => {
  await renderTicketsTab();

  await selectOptions('Status', ['Rejected']);

  expect(screen.getByRole('radio', { name: 'Open' })).not.toBeChecked();
});

test('keeps the filters while another tab is selected', async () => {
  mockApi.onGet(PROJECT_URL).reply(200, buildProject({ doneCount: 3 }));
  await renderScreen(ProjectDetailScreen, { params: { projectId: 'project-1' } });
  await selectOptions('Priority', ['High']);

  await pressControl('tab', 'Chat');
  await pressControl('tab', 'Tickets');

  expect(screen.getByRole('button', { name: 'Priority: High' })).toBeVisible();
});

test.each([
  [['On hold'], 'Status: On hold'],
  [['On hold', 'New', 'Unclear'], 'Status: On hold +2'],
])('labels the selection %j as "%s"', async (optionNames, expectedButtonName) => {
  await renderTicketsTab();

  await selectOptions('Status', optionNames);

  expect(screen.getByRole('button', { name: expectedButtonName })).toBeVisible();
});

test.each(['Marek Nowak', 'Unassigned'])('labels the assignee filter with "%s"', async (optionName) => {
  await renderTicketsTab();

  await selectAssignee(optionName);

  expect(screen.getByRole('button', { name: `Assignee: ${optionName}` })).toBeVisible();
});

test('requests no members until the assignee filter is opened', async () => {
  await renderTicketsTab();

  expect(listRequests('GET', '/members')).toEqual([]);
});

test.each(['Clear', 'Clear filters'])('resets the filters with "%s"', async (buttonName) => {
  await renderTicketsTab();
  await selectAssignee('Unassigned');

  await pressButton(buttonName);

  expect(screen.getByText('No open tickets')).toBeVisible();
});

test('offers no filters in a project without tickets', async () => {
  await renderTicketsTab({ project: { openCount: 0, doneCount: 0 } });

  expect(screen.queryByRole('button', { name: 'Status' })).toBeNull();
});
