import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Returns `{frames, closeCode}`, which keep updating as the socket receives frames and closes. */
export async function openSocket(baseUrl, token) {
  const socket = new WebSocket(`${baseUrl}/ws?token=${token}`);
  const state = { frames: [], closeCode: null };
  socket.on('message', (data) => state.frames.push(JSON.parse(data)));
  socket.on('close', (closeCode) => Object.assign(state, { closeCode }));
  await once(socket, 'open');
  return state;
}
