import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useDraft } from '../../src/hooks/useDraft';
import { useMembership } from '../../src/hooks/useMembership';
import { advanceTime } from '../helpers/deviceEvents';
import { buildAccount } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { signInAs, signOutUser, switchToPanel } from '../helpers/sessionSteps';

function DraftInput() {
  const { initialDraft = '', saveDraft, clearDraft } = useDraft('example');
  const handleChangeText = (text) => (text ? saveDraft(text) : clearDraft());
  return <TextInput aria-label="Draft" defaultValue={initialDraft} onChangeText={handleChangeText} />;
}

function DraftScreen() {
  const membership = useMembership();
  return membership && <DraftInput key={membership.id} />;
}

function getInitialDraft() {
  return screen.getByLabelText('Draft').props.defaultValue;
}

async function typeDraft(text) {
  fireEvent.changeText(screen.getByLabelText('Draft'), text);
  await advanceTime();
}

let app;

beforeEach(async () => {
  app = await renderScreen(DraftScreen);
  await typeDraft('Unfinished');
});

test('restores a draft after a restart', async () => {
  await app.restartApp();

  expect(getInitialDraft()).toBe('Unfinished');
});

test('does not restore a cleared draft', async () => {
  await typeDraft('');

  await app.restartApp();

  expect(getInitialDraft()).toBe('');
});

test('keeps a draft for its own panel only', async () => {
  await switchToPanel(app.store, buildAccount({ panel: { id: 'panel-2' } }));
  expect(getInitialDraft()).toBe('');

  await switchToPanel(app.store, buildAccount());

  expect(getInitialDraft()).toBe('Unfinished');
});

test('hides a draft from another account of the same panel', async () => {
  await signInAs(app.store, buildAccount({ user: { id: 'user-2' } }));

  expect(getInitialDraft()).toBe('');
});

test('discards drafts at sign-out', async () => {
  await signOutUser(app.store);
  await signInAs(app.store, buildAccount());

  expect(getInitialDraft()).toBe('');
});
