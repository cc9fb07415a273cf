import { screen } from '@testing-library/react-native';
import AcceptInviteScreen from '../../src/screens/auth/AcceptInviteScreen';
import SignUpScreen from '../../src/screens/auth/SignUpScreen';
import SettingsScreen from '../../src/screens/settings/SettingsScreen';
import { pressButton, pressControl } from '../helpers/interactions';
import { buildChatMessage } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { openMessageMenu, renderChat } from '../messages/messageFixtures';
import { CURRENT_USER } from '../tickets/ticketFixtures';

function getOpenedMail({ systemActions }) {
  const [, address, subject, body] = systemActions.openedLinks[0].match(
    /^mailto:(.+)\?subject=([^&]*)&body=([^&]*)$/,
  );
  return { address, subject: decodeURIComponent(subject), body: decodeURIComponent(body) };
}

test.each([
  ['sign-up', SignUpScreen, 'link', { account: null }],
  ['an invite', AcceptInviteScreen, 'link', { account: null }],
  ['Settings', SettingsScreen, 'button', {}],
])('opens the privacy policy from %s', async (description, ScreenComponent, role, options) => {
  const { services } = await renderScreen(ScreenComponent, options);

  await pressControl(role, 'Privacy policy');

  expect(services.systemActions.openedLinks).toEqual(['https://example.com/privacy']);
});

test('opens a mail to support that names the panel', async () => {
  const { services } = await renderScreen(SettingsScreen);

  await pressButton('Contact support');

  expect(getOpenedMail(services)).toMatchObject({
    address: 'support@example.com',
    body: expect.stringContaining('panel-1'),
  });
});

test('shows the support address on a phone without a mail app', async () => {
  const { services } = await renderScreen(SettingsScreen);
  jest.spyOn(services.systemActions, 'openExternalLink').mockRejectedValue(new Error('No activity found'));

  await pressButton('Contact support');

  expect(screen.getByText(/Write to support@example.com/)).toBeOnTheScreen();
});

test.each([
  ['URL syntax', 'Buy now &bcc=a@b.test #100%', 'Buy now &bcc=a@b.test #100%'],
  ['over 300 characters', `a${'😀'.repeat(400)}`, `a${'😀'.repeat(299)}`],
])('reports a message with %s by its id and a quote', async (description, text, expectedQuote) => {
  const message = buildChatMessage({ text });
  const { services } = await renderChat({ messages: [message] });
  await openMessageMenu(text);

  await pressButton('Report');

  const { subject, body } = getOpenedMail(services);
  expect(subject).toBe('Report of content in Kwitek');
  expect(body).toContain(`> ${expectedQuote}\r\n\r\nchat ${message.id}`);
});

test("offers no report of the user's own message", async () => {
  await renderChat({ messages: [buildChatMessage({ author: CURRENT_USER })] });

  await openMessageMenu('Hello');

  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
});
