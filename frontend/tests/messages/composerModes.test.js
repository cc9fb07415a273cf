import { screen } from '@testing-library/react-native';
import TicketDetailScreen from '../../src/screens/tickets/TicketDetailScreen';
import { openNotificationTarget } from '../../src/utils/linkRoutes';
import { advanceTime, emitSocketEvent, runAndSettle } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildComment, buildNotification, buildPerson } from '../helpers/records';
import { COMMENTS_URL, renderTicketDetail } from '../tickets/ticketFixtures';
import { mockMessageCreation } from './messageFixtures';

const NOTE = buildComment({ id: 'note-1', isInternal: true, createdAt: '2026-01-01T10:00:00.000Z' });
const REPLY = buildComment({ createdAt: '2026-01-01T11:00:00.000Z' });
const routes = { TicketDetail: TicketDetailScreen };

function expectMode(name) {
  expect(screen.getByRole('radio', { name })).toBeChecked();
}

async function enterInternalNote(text) {
  await pressControl('radio', 'Internal note');
  await enterText('Write a note', text);
}

function openNoteNotification(template = 'internal_note', params = {}) {
  const notification = buildNotification({ template, params: { commentId: NOTE.id, ...params } });
  return runAndSettle(() => openNotificationTarget(notification));
}

beforeEach(() => mockMessageCreation(COMMENTS_URL, buildComment));

test('has no modes for a client', async () => {
  await renderTicketDetail({ role: 'client' });

  expect(screen.queryByRole('radio')).toBeNull();
});

describe('initial mode', () => {
  test.each([
    ['Reply', 'a public comment', [REPLY, NOTE]],
    ['Internal note', 'a note', [NOTE]],
  ])('is %s when the latest entry is %s', async (expectedMode, description, comments) => {
    await renderTicketDetail({ comments });

    expectMode(expectedMode);
  });

  test('is Internal note when the target comment is an older note', async () => {
    const params = { ticketId: 'ticket-1', commentId: NOTE.id };

    await renderTicketDetail({ comments: [REPLY, NOTE], params });

    expectMode('Internal note');
  });

  test.each([
    ['internal_note', {}],
    ['mention', { isInternal: true }],
  ])("is Internal note from a note's %s before the thread has loaded", async (template, params) => {
    mockApi.onGet(COMMENTS_URL).reply(createDeferredReply().waitForReply);
    await renderTicketDetail({ routes });

    await openNoteNotification(template, params);

    expectMode('Internal note');
  });

  test("is Internal note from a note's notification although a reply is drafted", async () => {
    await renderTicketDetail({ comments: [REPLY, NOTE], routes });
    await enterText('Write a comment', 'Unfinished');

    await openNoteNotification();

    expect(screen.getByLabelText('Write a note')).toHaveDisplayValue('Unfinished');
  });

  test.each([
    ['Internal note', 'Write a note', [REPLY]],
    ['Reply', 'Write a comment', [NOTE]],
  ])('is %s after a restart with a draft in that mode', async (mode, inputLabel, comments) => {
    const { restartApp } = await renderTicketDetail({ comments });
    await pressControl('radio', mode);
    await enterText(inputLabel, 'Unfinished');
    await advanceTime();

    await restartApp();
    await advanceTime();

    expectMode(mode);
    expect(screen.getByLabelText(inputLabel)).toHaveDisplayValue('Unfinished');
  });
});

describe('note mode', () => {
  test('sends the text with isInternal', async () => {
    await renderTicketDetail({ role: 'team' });
    await enterInternalNote('Same cause as before');

    await pressButton('Add internal note');

    expect(listRequests('POST', COMMENTS_URL)[0].body.isInternal).toBe(true);
  });

  test('labels the added note in the thread, as well as the mode', async () => {
    await renderTicketDetail();
    await enterInternalNote('Same cause as before');

    await pressButton('Add internal note');

    expect(screen.getAllByText('Internal note')).toHaveLength(2);
  });

  test('is selected when a note arrives under an empty composer', async () => {
    await renderTicketDetail();

    await emitSocketEvent('comment.new', NOTE);

    expectMode('Internal note');
  });

  test.each([
    ['the note is sent', () => pressButton('Add internal note')],
    ['the text is erased', () => enterText('Write a note', '')],
  ])('stays after %s', async (description, emptyComposer) => {
    await renderTicketDetail();
    await enterInternalNote('First note');

    await emptyComposer();

    expectMode('Internal note');
  });

  test('stays when a public comment arrives', async () => {
    await renderTicketDetail({ comments: [NOTE] });

    await emitSocketEvent('comment.new', REPLY);

    expectMode('Internal note');
  });
});

test.each([
  ['Reply', [], 'Clients added later will see this'],
  ['Reply', ['Anna'], 'The client will see this · Anna'],
  ['Reply', ['Anna', 'Tomasz'], 'Clients will see this · Anna, Tomasz'],
  ['Internal note', ['Anna'], 'Only your team will see this'],
])('in the mode %s with the clients %j says "%s"', async (mode, names, expectedText) => {
  await renderTicketDetail({ project: { clients: names.map((name) => buildPerson({ id: name, name })) } });

  await pressControl('radio', mode);

  expect(screen.getByText(expectedText)).toBeVisible();
});
