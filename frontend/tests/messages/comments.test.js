import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openSocket, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildComment, buildPage } from '../helpers/records';
import {
  COMMENTS_URL,
  CURRENT_USER,
  renderTicketDetail,
  TEAM_MEMBER,
  TICKET_URL,
} from '../tickets/ticketFixtures';
import { mockMessageCreation, openMessageMenu } from './messageFixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const COMMENT_URL = '/comments/comment-1';

function buildOwnComment(fields) {
  return buildComment({ id: 'comment-1', author: CURRENT_USER, text: 'Original', ...fields });
}

async function sendComment(text) {
  await enterText('Write a comment', text);
  await pressButton('Send');
}

describe('comment sent offline', () => {
  beforeEach(async () => {
    mockMessageCreation(COMMENTS_URL, buildComment);
    await renderTicketDetail();
    await setConnectivity('offline');
    await sendComment('From the train');
  });

  test('is shown as pending', () => {
    expect(screen.getByText('From the train')).toBeVisible();
    expect(screen.getByText('Pending')).toBeVisible();
  });

  test('is delivered on reconnect', async () => {
    await setConnectivity('online');

    expect(listRequests('POST', COMMENTS_URL)).toHaveLength(1);
    expect(screen.queryByText('Pending')).toBeNull();
  });
});

describe('rejected comment', () => {
  beforeEach(async () => {
    mockApi.onPost(COMMENTS_URL).reply(409, { code: 'project_archived' });
    await renderTicketDetail();
    await sendComment('Too late');
  });

  test('keeps its text and shows the reason', () => {
    expect(screen.getByText('Too late')).toBeVisible();
    expect(screen.getByText('This project is archived and read-only')).toBeVisible();
  });

  test('is delivered by Retry', async () => {
    mockMessageCreation(COMMENTS_URL, buildComment);

    await pressButton('Retry');

    expect(screen.getByText('Too late')).toBeVisible();
    expect(screen.queryByText(/Not sent|Pending/)).toBeNull();
  });

  test('is copied by Copy', async () => {
    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenLastCalledWith('Too late');
  });

  test('is removed by Delete after a confirmation', async () => {
    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.queryByText('Too late')).toBeNull();
  });
});

test('keeps the text of a comment whose ticket was deleted before delivery', async () => {
  await renderTicketDetail();
  await setConnectivity('offline');
  await sendComment('A long explanation');
  mockApi.onGet(TICKET_URL).reply(404, { code: 'not_found' });

  await setConnectivity('online');
  await openSocket();
  await screen.findByText('This ticket is gone');
  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenLastCalledWith('A long explanation');
});

test.each([
  ['its author', { role: 'client' }, CURRENT_USER, ['Copy', 'Edit', 'Delete']],
  ['an admin', { role: 'admin' }, TEAM_MEMBER, ['Copy', 'Delete']],
  ['another team member', { role: 'team' }, TEAM_MEMBER, ['Copy']],
  ['its author in an archived project', { project: { archived: true } }, CURRENT_USER, ['Copy']],
])('offers %s the permitted actions on a comment', async (description, options, author, expectedActions) => {
  await renderTicketDetail({ ...options, comments: [buildComment({ author })] });

  await openMessageMenu('Hello');

  const actions = ['Copy', 'Edit', 'Delete'].filter((name) => screen.queryByRole('button', { name }));
  expect(actions).toEqual(expectedActions);
});

describe('editing', () => {
  beforeEach(async () => {
    await renderTicketDetail({ comments: [buildOwnComment()] });
    await enterText('Write a comment', 'Unsent draft');
    await openMessageMenu('Original');
    await pressButton('Edit');
    await enterText('Write a comment', 'Corrected');
  });

  describe('Save', () => {
    beforeEach(async () => {
      mockApi.onPatch(COMMENT_URL).reply(200, buildOwnComment({ text: 'Corrected' }));
      await pressButton('Save');
    });

    test('sends only the changed text', () => {
      expect(listRequests('PATCH', COMMENT_URL)[0].body).toEqual({
        text: 'Corrected',
        expectedValues: { text: 'Original' },
      });
    });

    test('restores the draft in the composer', () => {
      expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Unsent draft');
    });
  });

  test('keeps the edit when it is saved offline', async () => {
    await setConnectivity('offline');

    await pressButton('Save');

    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Corrected');
    expect(screen.getByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
  });

  test('starts from the stored text after a cancelled edit', async () => {
    await pressButton('Cancel');
    await openMessageMenu('Original');
    await pressButton('Edit');

    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Original');
  });
});

test('deletes a comment after a confirmation', async () => {
  mockApi.onDelete(COMMENT_URL).reply(204);
  await renderTicketDetail({ comments: [buildOwnComment()] });

  await openMessageMenu('Original');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(listRequests('DELETE', COMMENT_URL)).toHaveLength(1);
});

test('loads older comments on request', async () => {
  const newestPage = buildPage([buildComment({ text: 'Newest' })], 'cursor-1');
  const oldestPage = buildPage([buildComment({ text: 'Oldest' })]);
  mockApi.onGet(COMMENTS_URL).reply(({ params }) => [200, params.cursor ? oldestPage : newestPage]);
  await renderTicketDetail();

  await pressButton('Show earlier');

  expect(screen.getAllByText(/Oldest|Newest/)[0]).toHaveTextContent('Oldest');
  expect(screen.queryByRole('button', { name: 'Show earlier' })).toBeNull();
});

test('opens a link in a comment', async () => {
  const { services } = await renderTicketDetail({
    comments: [buildComment({ text: 'See example.com/cart.' })],
  });

  await pressControl('link', 'example.com/cart');

  expect(services.systemActions.openedLinks).toEqual(['https://example.com/cart']);
});
