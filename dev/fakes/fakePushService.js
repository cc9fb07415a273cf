import { createFakePermission } from './fakePermission';

function addHandler(handlers, handler) {
  handlers.add(handler);
  return () => {
    handlers.delete(handler);
  };
}

export function createFakePushService({ token = 'fake-push-token' } = {}) {
  const receiveHandlers = new Set();
  const openHandlers = new Set();
  const receivedPushes = [];

  return {
    ...createFakePermission(),
    register: async () => token,
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onOpen: (handler) => addHandler(openHandlers, handler),

    token,
    receivedPushes,
    emitReceive(push) {
      receivedPushes.push(push);
      receiveHandlers.forEach((handler) => handler(push));
    },
    emitOpen(push) {
      openHandlers.forEach((handler) => handler(push));
    },
  };
}
