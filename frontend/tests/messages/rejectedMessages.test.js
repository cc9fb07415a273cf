import Toast from 'react-native-toast-message';
import { runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { mockApi } from '../helpers/mockApi';
import { buildChatMessage } from '../helpers/records';
import { MESSAGES_URL } from './messageFixtures';
import { getThread, listShownTexts, renderThread, sendTexts } from './threadProbe';

async function queueMessageForArchivedProject() {
  jest.spyOn(Toast, 'show').mockClear();
  await renderThread({ threadType: 'chat' });
  await setConnectivity('offline');
  await sendTexts('Too late');
  mockApi.onPost(MESSAGES_URL).reply(409, { code: 'project_archived' });
  await setConnectivity('online');
  mockApi.onPost(MESSAGES_URL).reply(({ data }) => [201, buildChatMessage(JSON.parse(data))]);
}

beforeEach(queueMessageForArchivedProject);

test('shows a message for an archived project as failed, with its text and the reason', () => {
  expect(getThread().messages).toMatchObject([
    { text: 'Too late', deliveryStatus: 'failed', error: { code: 'project_archived' } },
  ]);
});

test('does not block later messages behind a failed one', async () => {
  await sendTexts('Next');

  expect(listShownTexts()).toEqual(['Next', 'Too late (failed)']);
});

test('sends a failed message on retry', async () => {
  await runAndSettle(() => getThread().retryMessage(getThread().messages[0].id));

  expect(listShownTexts()).toEqual(['Too late']);
});

test('removes a discarded message', async () => {
  await runAndSettle(() => getThread().discardMessage(getThread().messages[0].id));

  expect(listShownTexts()).toEqual([]);
});

test('reports the failure in a toast when the thread is not being read', () => {
  expect(Toast.show.mock.calls).toMatchObject([
    [
      {
        type: 'error',
        text1: "Your message wasn't sent and is kept in Settings.\nThis project is archived and read-only",
      },
    ],
  ]);
});
