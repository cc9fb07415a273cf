import { fireEvent, screen } from '@testing-library/react-native';
import ChatTab from '../../src/components/chat/ChatTab';
import { advanceTime } from '../helpers/deviceEvents';
import { mockApi } from '../helpers/mockApi';
import { buildPage, buildProject } from '../helpers/records';
import { renderComponent } from '../helpers/renderScreen';
import { CURRENT_USER } from '../tickets/ticketFixtures';

export const MESSAGES_URL = '/projects/project-1/messages';

export function renderChat({ messages, project, ...options } = {}) {
  if (messages) mockApi.onGet(MESSAGES_URL).reply(200, buildPage(messages));
  return renderComponent(<ChatTab project={buildProject(project)} />, options);
}

/** Responds to each POST to `url` with the record that `buildRecord` builds from the request body. */
export function mockMessageCreation(url, buildRecord) {
  mockApi.onPost(url).reply(({ data }) => [201, buildRecord({ ...JSON.parse(data), author: CURRENT_USER })]);
}

export async function openMessageMenu(text) {
  fireEvent(screen.getByText(text), 'longPress');
  await advanceTime();
}
