import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { getItemTitle, summarizeEntries } from '../../src/utils/calendar/calendarItems';
import { advanceTime } from '../helpers/deviceEvents';
import { buildTicketItem, renderCalendar, selectView } from './calendarFixtures';

// A day cell calls `summarizeEntries` once per render, and a row calls `getItemTitle`.
jest.mock('../../src/utils/calendar/calendarItems', () => {
  const actualModule = jest.requireActual('../../src/utils/calendar/calendarItems');
  return {
    ...actualModule,
    getItemTitle: jest.fn(actualModule.getItemTitle),
    summarizeEntries: jest.fn(actualModule.summarizeEntries),
  };
});

beforeEach(async () => {
  await renderCalendar(range(500).map((index) => buildTicketItem(addHours('2027-01-12T12:00', index))));
  await advanceTime();
  getItemTitle.mockClear();
  summarizeEntries.mockClear();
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
