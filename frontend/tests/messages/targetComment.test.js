import { screen } from '@testing-library/react-native';
import { advanceTime } from '../helpers/deviceEvents';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildComment, buildPage } from '../helpers/records';
import { COMMENTS_URL, renderTicketDetail } from '../tickets/ticketFixtures';

/** Serves one comment per page, newest first. Each text is also the comment's id. */
function mockCommentPages(texts) {
  mockApi.onGet(COMMENTS_URL).reply(({ params }) => {
    const pageIndex = params.cursor ?? 0;
    const nextCursor = pageIndex + 1 < texts.length ? pageIndex + 1 : null;
    return [200, buildPage([buildComment({ id: texts[pageIndex], text: texts[pageIndex] })], nextCursor)];
  });
}

async function renderTicketAtComment(commentId) {
  const app = await renderTicketDetail({ params: { ticketId: 'ticket-1', commentId } });
  await advanceTime();
  await advanceTime();
  return app;
}

test('loads earlier pages up to the target comment and no further', async () => {
  mockCommentPages(['Fourth', 'Third', 'Second', 'First']);

  await renderTicketAtComment('Second');

  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(listRequests('GET', COMMENTS_URL)).toHaveLength(3);
});

test('refetches a cached thread whose target comment is newer than its first page', async () => {
  mockCommentPages(['Second', 'First']);
  const { restartApp, flushStorage } = await renderTicketAtComment('Third');
  await flushStorage();
  mockCommentPages(['Third', 'Second', 'First']);

  await restartApp();
  await advanceTime();

  expect(screen.getByText('Third')).toBeOnTheScreen();
});
