import { SOCKET_CLOSE_CODES } from '@kwitek/common';
import { intersection } from 'es-toolkit';
import { createKeyedSemaphore } from '../utils/keyedSemaphore.js';
import { logError } from '../utils/logger.js';
import { resolveDeliveries } from './deliveries.js';

const MAX_DELIVERY_DELAY_MS = 60_000;

/**
 * Queues an event once for each panel whose sockets it may reach. A socket belongs to one panel, so it
 * receives events in commit order, and never waits for those of another panel's sockets.
 */
export function createDeliveryQueue(registry) {
  const acquirePermit = createKeyedSemaphore({ capacity: 1, timeoutMs: MAX_DELIVERY_DELAY_MS });
  const pendingDeliveries = new Set();

  async function sendFrames(message, panelId) {
    for (const { sockets, payload } of await resolveDeliveries(registry, message)) {
      const frame = JSON.stringify({ event: message.event, payload });
      for (const socket of intersection(registry.getSockets(panelId), sockets)) socket.send(frame);
    }
  }

  async function deliverMessage(message, panelId) {
    try {
      const releasePermit = await acquirePermit(panelId);
      await sendFrames(message, panelId).finally(releasePermit);
    } catch (error) {
      logError(`Delivery of ${message.event}`, error);
      // A client refetches when it reconnects, which recovers the event.
      for (const socket of registry.getSockets(panelId)) socket.close(SOCKET_CLOSE_CODES.serviceRestart);
    }
  }

  return {
    enqueueMessage(message) {
      const { audience } = message;
      for (const panelId of registry.getPanelIds([audience.panelId, ...audience.userIds])) {
        const delivery = deliverMessage(message, panelId).then(() => pendingDeliveries.delete(delivery));
        pendingDeliveries.add(delivery);
      }
    },
    waitForDeliveries: () => Promise.all(pendingDeliveries),
  };
}
