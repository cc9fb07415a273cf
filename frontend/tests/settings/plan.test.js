import { screen } from '@testing-library/react-native';
import PlanScreen from '../../src/screens/settings/PlanScreen';
import { mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';

const GIGABYTE = 1024 ** 3;

function renderPlan(fields) {
  mockApi.onGet('/panel').reply(200, {
    ...buildAccount().panel,
    limits: { activeProjects: 5, staff: 10, storageBytes: GIGABYTE },
    proLimits: { activeProjects: null, staff: null, storageBytes: 100 * GIGABYTE },
    usage: { activeProjects: 5, staff: 2, storageBytes: GIGABYTE / 4 },
    ...fields,
  });
  return renderScreen(PlanScreen);
}

test('shows usage beside each limit', async () => {
  await renderPlan();

  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  expect(screen.getByText('256 MB of 1 GB')).toBeOnTheScreen();
});

test('shows the remedy text only for a reached limit', async () => {
  await renderPlan();

  expect(screen.getByText(/to make room/)).toHaveTextContent('Archive or delete a project to make room.');
});

test('says what Pro allows', async () => {
  await renderPlan();

  expect(screen.getByText('With the Pro plan')).toBeOnTheScreen();
  expect(screen.getAllByText('No limit')).toHaveLength(2);
  expect(screen.getByText('100 GB')).toBeOnTheScreen();
});

test('shows no progress bar for a null limit', async () => {
  await renderPlan({
    plan: 'pro',
    limits: { activeProjects: null, staff: null, storageBytes: 100 * GIGABYTE },
  });

  expect(screen.getByText('5 · no limit')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibleName('Files');
});
