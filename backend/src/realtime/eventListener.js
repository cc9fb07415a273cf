import pg from 'pg';
import { getConnectionOptions } from '../config/connectionPool.js';
import { EVENT_CHANNEL } from '../models/event.model.js';
import { logError } from '../utils/logger.js';

const RECONNECT_DELAY_MS = 1000;

/** Listens for published events on a connection of its own, and reconnects when that connection ends. */
export async function startEventListener({ onMessage, onDisconnect }) {
  let client;
  let reconnectTimer;
  let isListening = false;

  function handleEnd() {
    isListening = false;
    onDisconnect();
    reconnectTimer = setTimeout(connectClient, RECONNECT_DELAY_MS);
  }

  async function connectClient() {
    client = new pg.Client(getConnectionOptions());
    client.on('notification', ({ payload }) => onMessage(JSON.parse(payload)));
    client.on('error', (error) => logError('Event listener', error));
    client.once('end', handleEnd);

    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      isListening = true;
    } catch (error) {
      logError('Event listener', error);
      await client.end();
    }
  }

  await connectClient();

  return {
    isListening: () => isListening,
    async stopListener() {
      clearTimeout(reconnectTimer);
      client.off('end', handleEnd);
      isListening = false;
      await client.end();
    },
  };
}
