import { act, screen } from '@testing-library/react-native';
import { remove, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { selectUnsentCount } from '../../src/store/messages/unsent.selectors';
import { advanceTime, setAppState, setConnectivity } from '../helpers/deviceEvents';
import { FakeWebSocket, getActiveSocket } from '../helpers/fakeWebSocket';
import { resetTestEnvironment } from '../helpers/testEnvironment';
import { installFakeCommentServer } from './fakeCommentServer';
import { getThread, listShownTexts, renderThread } from './threadProbe';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 100 };

const ACTIONS = {
  sendOwnComment(scenario) {
    scenario.sentTexts.push(`own ${scenario.sentTexts.length}`);
    return act(async () => getThread().sendMessage({ text: scenario.sentTexts.at(-1) }));
  },
  receiveComment: ({ server }) => act(async () => server.storeComment({ text: `other ${Date.now()}` })),
  deleteOtherComment: ({ server }) =>
    act(async () => {
      const comment = server.comments.findLast(({ text }) => text.startsWith('other'));
      if (!comment) return;
      remove(server.comments, ({ id }) => id === comment.id);
      const payload = { resource: 'comment', id: comment.id, ticketId: comment.ticketId };
      server.publishEvent({ event: 'resource.changed', payload });
    }),
  loseRequest: ({ server }) => server.faults.push('lostRequest'),
  loseResponse: ({ server }) => server.faults.push('lostResponse'),
  rejectRequest: ({ server }) => server.faults.push('unavailable'),
  // The app receives no close event, and misses every event until it opens another socket.
  stallSocket: (scenario) => Object.assign(scenario, { stalledSocket: getActiveSocket() }),
  closeSocket: () => act(async () => getActiveSocket()?.close(1006)),
  disableNetwork: () => setConnectivity('offline'),
  enableNetwork: () => setConnectivity('online'),
  async restartApp(scenario) {
    scenario.app = await scenario.app.restartApp();
  },
};

const durationArbitrary = fc.constantFrom(20, 150, 700, 2500);
const stepArbitrary = fc.record({
  actionName: fc.oneof(
    fc.constantFrom('sendOwnComment', 'receiveComment'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  isEventDuplicated: fc.boolean(),
  readLatencyMs: durationArbitrary,
  writeLatencyMs: durationArbitrary,
  elapsedMs: durationArbitrary,
});

async function createScenario() {
  await resetTestEnvironment();
  const scenario = { server: installFakeCommentServer(), app: await renderThread(), sentTexts: [] };

  scenario.server.publishEvent = (frame) => {
    const socket = getActiveSocket();
    if (socket?.readyState !== FakeWebSocket.OPEN || socket === scenario.stalledSocket) return;
    socket.emitFrame(frame);
    if (scenario.isEventDuplicated) socket.emitFrame(frame);
  };
  return scenario;
}

async function advanceTimeAndAcceptSocket(durationMs) {
  await advanceTime(durationMs);
  const socket = getActiveSocket();
  if (socket && socket.readyState !== FakeWebSocket.OPEN) await act(async () => socket.emitOpen());
}

async function applyStep(scenario, { actionName, isEventDuplicated, elapsedMs, ...latencies }) {
  Object.assign(scenario.server, latencies);
  scenario.isEventDuplicated = isEventDuplicated;
  await ACTIONS[actionName](scenario);
  await advanceTimeAndAcceptSocket(elapsedMs);
}

/** Causes no refetch that the faults did not make necessary, so that a wrong cache patch stays visible. */
async function endFaults(scenario) {
  scenario.server.faults = [];
  await setConnectivity('online');
  if (getActiveSocket() === scenario.stalledSocket) {
    await setAppState('background');
    await setAppState('active');
  }
  for (let roundIndex = 0; roundIndex < 12; roundIndex += 1) await advanceTimeAndAcceptSocket(10_000);
}

test('a thread ends equal to the server, each own comment once and in order, under any faults', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
    async (steps) => {
      const scenario = await createScenario();

      for (const step of steps) {
        await applyStep(scenario, step);
        const shownTexts = getThread().messages.map(({ text }) => text);
        expect(shownTexts).toEqual(uniq(shownTexts));
      }
      await endFaults(scenario);

      expect(scenario.server.listTexts().filter((text) => text.startsWith('own'))).toEqual(
        scenario.sentTexts,
      );
      expect(listShownTexts()).toEqual(scenario.server.listTexts());
      expect(selectUnsentCount(scenario.app.store.getState())).toBe(0);
    },
  );

  await fc.assert(
    property.afterEach(() => screen.unmount()),
    PROPERTY_OPTIONS,
  );
});
