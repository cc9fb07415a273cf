import { screen } from '@testing-library/react-native';
import ProjectDetailScreen from '../../src/screens/projects/ProjectDetailScreen';
import { selectActiveTargetId } from '../../src/store/appStatus.slice';
import { pressControl } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildProject } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { createPendingTransfer } from '../releases/releaseFixtures';
import { addGalleryPhoto, PROJECT_URL } from '../tickets/ticketFixtures';

function renderProjectChat(options) {
  mockApi.onGet(PROJECT_URL).reply(200, buildProject());
  return renderScreen(ProjectDetailScreen, { params: { projectId: 'project-1', tab: 'chat' }, ...options });
}

test('finishes a chat upload while another tab is selected', async () => {
  const { services, completeTransfer } = createPendingTransfer('uploadFile');
  await renderProjectChat({ services });
  await addGalleryPhoto();

  await pressControl('tab', /Goals/);
  await completeTransfer({ status: 201, body: JSON.stringify({ url: '/media/1' }) });
  await pressControl('tab', /Chat/);

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('does not treat the chat as being read while another tab is selected', async () => {
  const { store } = await renderProjectChat();

  await pressControl('tab', /Goals/);

  expect(selectActiveTargetId(store.getState())).toBeNull();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
