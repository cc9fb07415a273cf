import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import * as Clipboard from 'expo-clipboard';
import { navigationRef } from '../../src/utils/navigationRef';
import { attachDocuments } from '../attachments/attachmentFixtures';
import { closeSocket, emitSocketEvent, runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildAccount, buildPage, buildProject, buildTicket } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { signInAs } from '../helpers/sessionSteps';

const TYPED_TEXT = 'See you on Monday';
const ROW_NAME = /Unsent and drafts/;

let app;

function openRoute(name, params) {
  return runAndSettle(() => navigationRef.resetRoot({ routes: [{ name, params }] }));
}

async function typeChatMessage() {
  await openRoute('ProjectDetail', { projectId: 'project-1', tab: 'chat' });
  await enterText('Message', TYPED_TEXT);
}

async function openUnsentScreen() {
  await openRoute('Tabs', { screen: 'Settings' });
  await pressButton(ROW_NAME);
}

async function deleteShownItem() {
  await pressButton('Delete');
  await pressButton('Delete');
}

beforeEach(async () => {
  mockApi.onGet('/projects/project-1').reply(200, buildProject());
  app = await renderApp();
});

test.each([
  ['a draft', noop],
  ['a queued message', () => pressButton('Send')],
])('names the file of %s without text', async (description, finishMessage) => {
  await openRoute('ProjectDetail', { projectId: 'project-1', tab: 'chat' });
  await attachDocuments(app.services);
  await setConnectivity('offline');
  await finishMessage();

  await openUnsentScreen();

  expect(screen.getByText('Brief.pdf')).toBeVisible();
  expect(screen.queryByText('Photo')).toBeNull();
});

describe('a message queued for a project that is then deleted', () => {
  beforeEach(async () => {
    await typeChatMessage();
    await setConnectivity('offline');
    await pressButton('Send');
    await app.restartApp();
    mockApi.onPost('/projects/project-1/messages').reply(404, { code: 'not_found' });
    await setConnectivity('online');
    await openUnsentScreen();
  });

  test('is listed as not sent', () => {
    expect(screen.getByText(TYPED_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  test('can be copied', async () => {
    const setClipboardText = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);

    await pressButton('Copy');

    expect(setClipboardText).toHaveBeenCalledWith(TYPED_TEXT);
  });

  test('can be deleted', async () => {
    await deleteShownItem();

    expect(screen.getByText('Nothing left to send')).toBeOnTheScreen();
  });
});

describe("a composer's draft", () => {
  beforeEach(typeChatMessage);

  test('opens in its chat', async () => {
    await openUnsentScreen();

    await pressButton('Open');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(TYPED_TEXT);
  });

  test('can be deleted', async () => {
    await openUnsentScreen();

    await deleteShownItem();

    expect(screen.getByText('Nothing left to send')).toBeOnTheScreen();
  });

  test('stays on the screen when its project is deleted', async () => {
    mockApi.onGet('/projects/project-1').reply(404, { code: 'not_found' });

    await emitSocketEvent('resource.changed', { resource: 'project', id: 'project-1' });

    expect(screen.getByText('This project is gone')).toBeOnTheScreen();
    expect(screen.getByText(TYPED_TEXT)).toBeOnTheScreen();
  });

  test('stays readable after the user is removed from its panel', async () => {
    await signInAs(app.store, buildAccount({ panel: { id: 'panel-2' } }));

    await openUnsentScreen();

    expect(screen.getByText(TYPED_TEXT)).toBeOnTheScreen();
    expect(screen.getByText("You're no longer a member of its panel")).toBeOnTheScreen();
  });

  test('is not listed for another account', async () => {
    await signInAs(app.store, buildAccount({ user: { id: 'user-2' } }));

    await openRoute('Tabs', { screen: 'Settings' });

    expect(screen.queryByText(ROW_NAME)).toBeNull();
  });

  test('makes a sign-out require confirmation', async () => {
    await openRoute('Tabs', { screen: 'Settings' });

    await pressButton('Sign out');

    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  });
});

test("lists the title and description of a new ticket's draft", async () => {
  await openRoute('TicketEditor', { projectId: 'project-1' });
  await enterText('Title', 'Broken form');
  await enterText('Description', 'Nothing is sent');
  await app.restartApp();

  await openUnsentScreen();

  expect(screen.getByText('Broken form\n\nNothing is sent')).toBeOnTheScreen();
});

test("names the ticket of a comment's draft", async () => {
  const ticket = buildTicket({ number: 42, title: 'Broken form' });
  mockApi.onGet('/tickets').reply(200, buildPage([ticket]));
  mockApi.onGet('/tickets/ticket-1').reply(200, ticket);
  await openRoute('AllTickets');
  await pressButton(/^#42/);
  await enterText('Write a comment', TYPED_TEXT);

  await openUnsentScreen();

  expect(screen.getByText('#42 Broken form')).toBeOnTheScreen();
});

test.each([
  ['drafted', noop],
  ['queued', () => pressButton('Add internal note')],
])(
  'lists a %s note as an internal note of its ticket, which is no longer cached',
  async (description, finishNote) => {
    mockApi.onGet('/tickets/ticket-1').reply(200, buildTicket({ number: 42, title: 'Broken form' }));
    mockApi.onPost('/tickets/ticket-1/comments').networkError();
    await openRoute('TicketDetail', { ticketId: 'ticket-1' });
    await pressControl('radio', 'Internal note');
    await enterText('Write a note', TYPED_TEXT);
    await finishNote();
    await signInAs(app.store, buildAccount({ panel: { id: 'panel-2' } }));

    await openUnsentScreen();

    expect(screen.getByText('Internal note')).toBeOnTheScreen();
    expect(screen.getByText('#42 Broken form')).toBeOnTheScreen();
  },
);

describe('after the removal from the last panel', () => {
  async function signInWithoutPanel(email) {
    mockApi.onPost('/auth/login').reply(403, { code: 'no_panel' });
    await enterText('E-mail', email);
    await enterText('Password', 'correct horse');
    await pressButton('Sign in');
  }

  beforeEach(async () => {
    await typeChatMessage();
    await closeSocket(4401);
    await app.restartApp();
  });

  test('a draft is listed for the password of its account', async () => {
    await signInWithoutPanel(' Olga@example.com');

    await pressButton(ROW_NAME);

    expect(screen.getByText(TYPED_TEXT)).toBeOnTheScreen();
  });

  test('a draft can be deleted', async () => {
    await signInWithoutPanel('olga@example.com');
    await pressButton(ROW_NAME);

    await deleteShownItem();

    expect(screen.getByText('Nothing left to send')).toBeOnTheScreen();
  });

  test('no draft is offered to another account', async () => {
    await signInWithoutPanel('marek@example.com');

    expect(screen.queryByText(ROW_NAME)).toBeNull();
  });
});
