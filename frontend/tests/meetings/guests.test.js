import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { listGuestEmails } from '../../src/utils/meetings/guests';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests } from '../helpers/mockApi';
import {
  MEETING_URL,
  renderDetail,
  renderEditor,
  renderMeetingEditor,
  selectOption,
  SERIES_FIELDS,
} from './meetingFixtures';

const GUEST_INPUT = 'Guest’s e-mail';

async function renderEditorWithGuests(guestInput) {
  await renderEditor({ title: 'Kickoff' });
  await enterText(GUEST_INPUT, guestInput);
}

test.each([
  ' Ewa@Example.com  jan@example.com,',
  'ewa@example.com;jan@example.com\newa@example.com',
  '"Lis, Ewa" <ewa@example.com>, Ян Лис <jan@example.com>',
  'mailto:ewa@example.com Jan <jan@example.com>',
])('parses the addresses in %j', (guestInput) => {
  expect(listGuestEmails({ guestEmails: [], guestInput })).toEqual(['ewa@example.com', 'jan@example.com']);
});

test('saves added guests and an address that was only typed', async () => {
  await renderEditorWithGuests('ewa@example.com');
  await pressButton('Add guest');
  await enterText(GUEST_INPUT, 'jan@example.com');

  await pressButton('Save');

  expect(listRequests('POST', '/meetings')[0].body.guestEmails).toEqual([
    'ewa@example.com',
    'jan@example.com',
  ]);
});

test.each([
  ['Enter a valid e-mail address', 'ewa@example'],
  [
    'A meeting can have up to 10 guests',
    range(11)
      .map((index) => `guest${index}@example.com`)
      .join(' '),
  ],
])('shows "%s" and keeps the input', async (expectedError, guestInput) => {
  await renderEditorWithGuests(guestInput);

  await pressButton('Add guest');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText(GUEST_INPUT)).toHaveDisplayValue(guestInput);
});

test('saves a series only after its guest is removed', async () => {
  await renderEditorWithGuests('ewa@example.com');
  await pressButton('Add guest');
  await selectOption(/^Repeat/, 'Weekly');
  await pressButton('Save');
  expect(screen.getByText(/^Guests are set for one meeting/)).toBeOnTheScreen();

  await pressButton('Remove: ewa@example.com');
  await pressButton('Save');

  expect(listRequests('POST', '/meetings')).toMatchObject([{ body: { guestEmails: [] } }]);
});

test("asks for no scope when only an occurrence's guests change", async () => {
  await renderMeetingEditor(SERIES_FIELDS);
  await enterText(GUEST_INPUT, 'ewa@example.com');

  await pressButton('Save');

  expect(listRequests('PATCH', MEETING_URL)).toMatchObject([{ params: { scope: 'this' } }]);
});

test('shows a withheld mail', async () => {
  await renderDetail({ guestCount: 1, guests: [{ email: 'ewa@example.com', mailStatus: 'rate_limited' }] });

  expect(screen.getByText(/will be sent later/)).toBeOnTheScreen();
});

test('shows a client the number of guests', async () => {
  await renderDetail({ guestCount: 2 }, { role: 'client' });

  expect(screen.getByText('2 guests')).toBeOnTheScreen();
});
