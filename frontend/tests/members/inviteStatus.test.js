import { screen } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';
import InviteConfirmation from '../../src/components/members/InviteConfirmation';
import MembersScreen from '../../src/screens/members/MembersScreen';
import { emitSocketEvent } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderComponent, renderScreen } from '../helpers/renderScreen';
import { buildInvite, mockPanelLists } from './memberFixtures';

function renderInviteList(fields) {
  mockPanelLists({ invites: [buildInvite(fields)] });
  return renderScreen(MembersScreen);
}

test('names both projects of a merged invite', async () => {
  await renderInviteList({ projectIds: ['project-1', 'project-2'] });

  expect(screen.getByText(/Website, Online shop/)).toBeOnTheScreen();
});

test.each([
  ['failed', 'E-mail not delivered', /Check the address/],
  ['rate_limited', 'E-mail not sent: daily limit', /again in 24 hours/],
])(
  'explains the mailStatus %s, and still offers the code',
  async (mailStatus, expectedTitle, messagePattern) => {
    await renderInviteList({ mailStatus });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await pressButton(/piotr@example.com/);

    expect(screen.getByText(messagePattern)).toBeOnTheScreen();
    expect(screen.getByText('K7MQ-4XRD')).toBeOnTheScreen();
  },
);

test('reports a resend that the daily limit withheld', async () => {
  mockApi.onPost('/invites/invite-1/resend').reply(200, buildInvite({ mailStatus: 'rate_limited' }));
  await renderInviteList();
  await pressButton(/piotr@example.com/);

  await pressButton(/Send the e-mail again/);

  expect(screen.getByRole('alert', { name: 'E-mail not sent: daily limit' })).toBeOnTheScreen();
});

test("updates a new invite's confirmation when its mail fails", async () => {
  await renderComponent(<InviteConfirmation invite={buildInvite({ mailStatus: 'pending' })} />);
  expect(screen.getByText('Sending the invite…')).toBeOnTheScreen();

  mockPanelLists({ invites: [buildInvite({ mailStatus: 'failed' })] });
  await emitSocketEvent('resource.changed', { resource: 'invite', id: 'invite-1' });

  expect(screen.getByText('E-mail not delivered')).toBeOnTheScreen();
});

test("shows an invite as expired when the server says so ahead of the phone's clock", async () => {
  await renderInviteList({ isExpired: true, expiresAt: addSeconds(new Date(), 30).toISOString() });

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('tells an unconfirmed owner how to raise the daily limit', async () => {
  const account = buildAccount({ user: { isEmailVerified: false } });
  mockPanelLists({ invites: [buildInvite({ mailStatus: 'rate_limited' })] });
  await renderScreen(MembersScreen, { account });

  await pressButton(/piotr@example.com/);

  expect(screen.getByText(/^Confirm your own e-mail address/)).toBeOnTheScreen();
});
