import { randomUUID } from 'node:crypto';
import { db } from '../../src/config/database.js';
import { publishChange } from '../../src/services/event.service.js';
import { openSocket } from './socketClient.js';
import { serverUrl } from './testServer.js';
import { waitUntil } from './waitUntil.js';

/** Connects as `member`. Frames of changes that committed before the call are discarded. */
export async function connectTestSocket(member) {
  const socket = await openSocket(serverUrl, member.token);

  /**
   * Returns the frames of all changes committed since the last call. Events arrive in commit order, so a
   * sentinel event proves that nothing earlier is still on its way.
   */
  async function readFrames() {
    const sentinelId = randomUUID();
    await publishChange(db, 'sentinel', { id: sentinelId }, { userIds: [member.id] });
    await waitUntil(() => socket.closeCode || socket.frames.some((frame) => frame.payload.id === sentinelId));
    return socket.frames.splice(0).filter((frame) => frame.payload.resource !== 'sentinel');
  }

  async function readPayloads(event) {
    return (await readFrames()).filter((frame) => frame.event === event).map((frame) => frame.payload);
  }

  await readFrames();
  return { readFrames, readPayloads, waitForCloseCode: () => waitUntil(() => socket.closeCode) };
}
