import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { WebSocket } from 'ws';
import { createTestOwner } from '../helpers/members.js';
import { serverUrl } from '../helpers/testServer.js';

test("answers a client's text frame with a pong event", async () => {
  const { token } = await createTestOwner();
  const socket = new WebSocket(`${serverUrl}/ws?token=${token}`);
  await once(socket, 'open');

  socket.send('ping');

  const [data] = await once(socket, 'message');
  assert.deepEqual(JSON.parse(data), { event: 'pong', payload: {} });
});
