import { DatabaseClient } from '../config/databaseClient.js';
import { EVENT_CHANNEL } from '../models/event.model.js';
import { logError } from '../utils/logger.js';

const RECONNECT_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 15_000;
const HEARTBEAT_TIMEOUT_MS = 10_000;

function logListenerError(error) {
  logError('Event listener', error);
}

/** Listens for published events on a connection of its own, and replaces it when it ends or freezes. */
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
    client = new DatabaseClient();
    client.on('notification', ({ payload }) => onMessage(JSON.parse(payload)));
    client.on('error', logListenerError);
    client.once('end', handleEnd);

    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      isListening = true;
    } catch (error) {
      logListenerError(error);
      await client.end();
    }
  }

  /** The client ends its connection if the statement gets no response. */
  function sendHeartbeat() {
    if (!isListening) return;
    client.query({ text: 'select 1', responseTimeoutMs: HEARTBEAT_TIMEOUT_MS }).catch(logListenerError);
  }

  await connectClient();
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);

  return {
    isListening: () => isListening,
    async stopListener() {
      clearInterval(heartbeatTimer);
      clearTimeout(reconnectTimer);
      client.off('end', handleEnd);
      isListening = false;
      await client.end();
    },
  };
}
