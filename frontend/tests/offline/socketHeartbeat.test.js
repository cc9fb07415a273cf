import { advanceTime, openSocket } from '../helpers/deviceEvents';
import { getActiveSocket } from '../helpers/fakeWebSocket';
import { installFakeCommentServer } from '../messages/fakeCommentServer';
import { listShownTexts, renderThread } from '../messages/threadProbe';

test('replaces a connection that was lost without a close event within a minute, and refetches', async () => {
  const server = installFakeCommentServer();
  await renderThread();
  await openSocket();
  const droppedSocket = Object.assign(getActiveSocket(), { isDropped: true });
  server.storeComment({ text: 'Missed' });

  await advanceTime(55_000);

  expect(getActiveSocket()).not.toBe(droppedSocket);
  await openSocket();
  expect(listShownTexts()).toEqual(['Missed']);
});

test('keeps a connection that has no events but answers pings', async () => {
  installFakeCommentServer();
  await renderThread();
  await openSocket();
  const socket = getActiveSocket();

  await advanceTime(180_000);

  expect(getActiveSocket()).toBe(socket);
});
