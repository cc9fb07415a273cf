import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { getItemTitle, summarizeEntries } from '../../src/utils/calendarItems';
import { advanceTime } from '../helpers/deviceEvents';
import { buildTicketItem, pressByLabel, renderCalendar, selectView } from './calendarFixtures';

// A day cell calls `summarizeEntries` once per render, and a row calls `getItemTitle`.
jest.mock('../../src/utils/calendarItems', () => {
  const actualModule = jest.requireActual('../../src/utils/calendarItems');
  return {
    ...actualModule,
    getItemTitle: jest.fn(actualModule.getItemTitle),
    summarizeEntries: jest.fn(actualModule.summarizeEntries),
  };
});

beforeEach(async () => {
  await renderCalendar(
    range(500).map((index) => buildTicketItem(addMinutes('2027-01-12T12:00', index * 50))),
  );
  await advanceTime();
  getItemTitle.mockClear();
  summarizeEntries.mockClear();
});

test('renders two day cells when the selection moves', async () => {
  await pressByLabel(/^Friday, 15 January/);

  expect(summarizeEntries).toHaveBeenCalledTimes(2);
});

test('renders each of the 28 day cells once on a change to February', async () => {
  await pressByLabel('Next month');

  expect(summarizeEntries).toHaveBeenCalledTimes(28);
});

test('keeps the day cells mounted on a month change', async () => {
  const firstCell = screen.getByLabelText(/^Monday, 28 December/);

  await pressByLabel('Next month');

  expect(firstCell).toHaveAccessibleName(/^Monday, 1 February/);
});

test('renders no day cell and no row when a minute passes', async () => {
  await advanceTime(millisecondsInMinute);

  expect(summarizeEntries).not.toHaveBeenCalled();
  expect(getItemTitle).not.toHaveBeenCalled();
});

test('mounts at most 20 of 500 agenda rows at first', async () => {
  await selectView('Agenda');

  expect(screen.getAllByText('#42 Checkout button').length).toBeLessThanOrEqual(20);
});
