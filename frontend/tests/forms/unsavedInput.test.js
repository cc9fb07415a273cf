import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { api } from '../../src/api/baseApi';
import { navigationRef } from '../../src/utils/navigationRef';
import { dispatchAndSettle, emitSocketEvent, runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { createDeferredReply, mockApi } from '../helpers/mockApi';
import { getCurrentRoute } from '../helpers/renderScreen';
import { renderNewTicket } from '../tickets/ticketFixtures';
import { EDITORS, openEditor } from './editorTable';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function deleteStoredRecord(server, resource) {
  const { id, ticketId } = server.records.pop();
  return emitSocketEvent('resource.changed', { resource: resource.slice(0, -1), id, ticketId });
}

test.each(['tickets', 'comments', 'projects', 'goals', 'releases', 'meetings'])(
  'editor of %s offers Copy when its record is deleted',
  async (resource) => {
    const { server } = await openEditor(resource);
    await EDITORS[resource].editField();
    await deleteStoredRecord(server, resource);

    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining('Mine'));
  },
);

test.each(['tickets', 'comments'])(
  'unedited editor of %s closes when its record is deleted',
  async (resource) => {
    const { server } = await openEditor(resource);

    await deleteStoredRecord(server, resource);

    expect(screen.queryByRole('button', { name: /^(Save|Copy)$/ })).toBeNull();
  },
);

test("keeps an editor's text while its record is loaded again after a cache reset", async () => {
  const { store } = await openEditor('goals');
  await enterText('Description', 'Mine');

  await dispatchAndSettle(store, api.util.resetApiState());

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Mine');
});

test("saves a project's edits when it is archived from its editor", async () => {
  const { storedRecord } = await openEditor('projects');
  await enterText('Name', 'Website 2026');

  await pressButton('Archive project');
  await pressButton('Save and archive');

  expect(storedRecord).toMatchObject({ name: 'Website 2026', archived: true });
});

test('closing an editor warns of an unconfirmed save, although the text was changed back', async () => {
  const { server } = await openEditor('goals');
  await enterText('Title', 'Mine');
  server.dropNextResponse();
  await pressButton(/^Save/);
  await enterText('Title', EDITORS.goals.record.title);

  await pressButton('Close');

  expect(screen.getByText('This may have been saved')).toBeOnTheScreen();
});

describe('closing New ticket', () => {
  beforeEach(async () => {
    await renderNewTicket();
    await enterText('Title', 'Unfinished');
  });

  test.each([
    ['is in flight', (handler) => handler.reply(createDeferredReply().waitForReply), 'Still saving'],
    ['timed out', (handler) => handler.timeout(), 'This may have been saved'],
    ['was rejected', (handler) => handler.reply(403, { code: 'not_allowed' }), /hasn't been saved/],
    ['was not sent', () => setConnectivity('offline'), /hasn't been saved/],
  ])('says what is known about a request that %s', async (description, prepareRequest, expectedText) => {
    await prepareRequest(mockApi.onPost('/tickets'));
    await pressButton('Create ticket');

    await pressButton('Close');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('treats a request during which the phone went offline as unconfirmed', async () => {
    const { waitForReply, sendReply } = createDeferredReply();
    mockApi
      .onPost('/tickets')
      .reply(() => waitForReply().then(() => Promise.reject(new Error('Network Error'))));
    await pressButton('Create ticket');
    await setConnectivity('offline');
    await runAndSettle(() => sendReply());

    await pressButton('Close');

    expect(screen.getByText('This may have been saved')).toBeOnTheScreen();
  });

  test('restores the text after Keep draft', async () => {
    await setConnectivity('offline');
    await pressButton('Close');
    await pressButton('Keep draft');
    expect(getCurrentRoute().name).toBe('Tabs');

    await runAndSettle(() => navigationRef.navigate('Tested', { projectId: 'project-1' }));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unfinished');
  });
});
