import { fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { advanceTime, setConnectivity } from '../helpers/deviceEvents';
import { createDeferredReply, mockApi } from '../helpers/mockApi';
import { buildPage, buildProject, buildWorkspace } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';

beforeEach(() => {
  mockApi.onGet('/workspaces').reply(200, buildPage([buildWorkspace()]));
  mockApi.onGet('/projects').reply(200, buildPage([buildProject()]));
});

test('starts offline, signed in, on the cached projects while every request is pending', async () => {
  const { restartApp } = await renderApp();
  await advanceTime(2000);
  await setConnectivity('offline');
  mockApi.reset();
  mockApi.onAny().reply(createDeferredReply().waitForReply);

  await restartApp();

  expect(screen.getByText('Website')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('recovers on Retry from a render error that a cached record caused', async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(noop);
  mockApi.onGet('/projects').reply(200, buildPage([buildProject({ name: { isRenderable: false } })]));
  await renderApp();
  await advanceTime();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
  mockApi.onGet('/projects').reply(200, buildPage([buildProject()]));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Website')).toBeOnTheScreen();
});
