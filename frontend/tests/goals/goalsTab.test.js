import { screen } from '@testing-library/react-native';
import GoalsTab from '../../src/components/goals/GoalsTab';
import Touchable from '../../src/components/ui/Touchable';
import { theme } from '../../src/constants/theme';
import { advanceTime, setAppState } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildProject } from '../helpers/records';
import { getCurrentRoute, renderComponent } from '../helpers/renderScreen';
import { buildGoal, GOAL_URL, GOALS_URL, mockGoals } from './goalFixtures';

// Every card renders a Touchable, so its calls count the renders of cards.
jest.mock('../../src/components/ui/Touchable', () => ({
  __esModule: true,
  default: jest.fn(),
}));

beforeEach(() => {
  Touchable.mockImplementation(jest.requireActual('../../src/components/ui/Touchable').default);
  mockGoals([buildGoal()]);
});

function renderTab({ archived = false, ...options } = {}) {
  return renderComponent(<GoalsTab project={buildProject({ archived })} />, options);
}

describe('the countdown', () => {
  beforeEach(() => jest.setSystemTime(new Date('2027-01-12T10:00:30Z')));

  test('ticks without rendering a card again', async () => {
    await renderTab();
    expect(screen.getByText('1 h 59 m')).toBeOnTheScreen();
    Touchable.mockClear();

    await advanceTime(60_000);

    expect(screen.getByText('1 h 58 m')).toBeOnTheScreen();
    expect(Touchable).not.toHaveBeenCalled();
  });

  test('is overdue in red as soon as the app returns from the background', async () => {
    await renderTab();
    await setAppState('background');

    jest.setSystemTime(new Date('2027-01-12T14:05:10Z'));
    await setAppState('active');

    expect(screen.getByText('Overdue by 2 h 5 m')).toHaveStyle({ color: theme.colors.danger });
  });

  test('is absent for a done goal past its deadline', async () => {
    mockGoals([buildGoal({ deadline: '2026-12-18T12:00:00.000Z', done: true })]);

    await renderTab();

    expect(screen.getByText('18 Dec 2026')).toBeOnTheScreen();
    expect(screen.queryByText(/Overdue/)).toBeNull();
  });
});

describe('marking a goal done', () => {
  test('shows before the response', async () => {
    mockApi.onPatch(GOAL_URL).reply(createDeferredReply().waitForReply);
    await renderTab({ role: 'team' });

    await pressControl('checkbox', 'Done: Content freeze');

    expect(screen.getByRole('checkbox')).toBeChecked();
    expect(listRequests('PATCH', GOAL_URL)).toMatchObject([{ body: { done: true } }]);
  });

  test('is reverted with the reason when the server rejects it', async () => {
    mockApi.onPatch(GOAL_URL).reply(409, { code: 'project_archived' });
    await renderTab();
    // A completed refetch would restore the checkbox without the rollback.
    mockApi.onGet(GOALS_URL).reply(createDeferredReply().waitForReply);

    await pressControl('checkbox');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
    expect(screen.getByText('This project is archived and read-only')).toBeOnTheScreen();
  });
});

test.each([{ role: 'team' }, { role: 'client' }, { archived: true }])(
  'has no "New goal" button for %j',
  async (options) => {
    await renderTab(options);

    expect(screen.queryByRole('button', { name: 'New goal' })).toBeNull();
  },
);

test.each([{ role: 'client' }, { archived: true }])(
  'lists a goal without a checkbox for %j',
  async (options) => {
    await renderTab(options);

    expect(screen.getByText('Content freeze')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  },
);

test.each([
  ['the empty state', []],
  ['the floating button', [buildGoal()]],
])('opens the editor of a new goal from %s', async (description, goals) => {
  mockGoals(goals);
  await renderTab();

  await pressButton('New goal');

  expect(getCurrentRoute().params).toEqual({ projectId: 'project-1' });
});

test('opens the editor when an admin presses a goal', async () => {
  await renderTab();

  await pressButton('Content freeze');

  expect(getCurrentRoute()).toMatchObject({
    name: 'GoalEditor',
    params: { projectId: 'project-1', goalId: 'goal-1' },
  });
});

test('opens the description with its links when a client presses a goal', async () => {
  mockGoals([buildGoal({ description: 'Texts are at https://example.com/texts' })]);
  await renderTab({ role: 'client' });

  await pressButton('Content freeze');

  expect(await screen.findByRole('link', { name: 'https://example.com/texts' })).toBeOnTheScreen();
});

test('shows a client an empty state without an action', async () => {
  mockGoals([]);

  await renderTab({ role: 'client' });

  expect(screen.getByText(/deadlines will appear here/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('loads the goals on Retry after an error', async () => {
  mockApi.onGet(GOALS_URL).reply(500, { code: 'internal_error' });
  await renderTab();
  mockGoals([buildGoal()]);

  await pressButton('Retry');

  expect(await screen.findByText('Content freeze')).toBeOnTheScreen();
});
