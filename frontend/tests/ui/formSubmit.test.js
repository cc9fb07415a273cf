import { TEXT_RULES } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import Button from '../../src/components/ui/Button';
import ControlledInput from '../../src/components/ui/ControlledInput';
import DiscardGuard from '../../src/components/ui/DiscardGuard';
import FormScreen from '../../src/components/ui/FormScreen';
import ScreenHeader from '../../src/components/ui/ScreenHeader';
import { useFormSubmit } from '../../src/hooks/useFormSubmit';
import { runAndSettle } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { createDeferredReply } from '../helpers/mockApi';
import { getCurrentRoute, renderComponent } from '../helpers/renderScreen';

function TitleForm({ sendValues, onSuccess }) {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { title: '', projectId: null } });
  const { submitForm, isSaved } = useFormSubmit(form, sendValues, {
    onSuccess: onSuccess ?? (() => navigation.goBack()),
  });

  return (
    <FormScreen header={<ScreenHeader />}>
      <ControlledInput control={form.control} name="title" label="Title" textRule={TEXT_RULES.title} />
      <Button label="Save" onPress={submitForm} />
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaved} />
    </FormScreen>
  );
}

async function renderEditedForm(formProps) {
  await renderComponent(<TitleForm {...formProps} />);
  await enterText('Title', 'Launch');
}

test('shows a validation error with its limit and sends nothing', async () => {
  const sendValues = jest.fn();
  await renderEditedForm({ sendValues });

  await enterText('Title', 'a'.repeat(121));
  await pressButton('Save');

  expect(screen.getByText('Use at most 120 characters')).toBeOnTheScreen();
  expect(sendValues).not.toHaveBeenCalled();
});

test("shows a server's field error under the field", async () => {
  const error = { code: 'invalid_input', fields: { title: { code: 'invalid_characters' } } };
  await renderEditedForm({ sendValues: jest.fn().mockRejectedValue(error) });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('This contains characters that cannot be saved');
});

test('shows a toast for the error of a field that the form does not have', async () => {
  const error = { code: 'invalid_input', fields: { timeZone: { code: 'invalid' } } };
  await renderEditedForm({ sendValues: jest.fn().mockRejectedValue(error) });

  await pressButton('Save');

  expect(screen.getByText('Check what you entered and try again')).toBeOnTheScreen();
});

test('shows an error response in a toast and keeps the typed text', async () => {
  await renderEditedForm({ sendValues: jest.fn().mockRejectedValue({ code: 'not_allowed' }) });

  await pressButton('Save');

  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Launch');
});

test('hides the toast of a failed attempt on the next submit', async () => {
  await renderEditedForm({ sendValues: jest.fn().mockRejectedValueOnce({ code: 'timeout' }) });
  await pressButton('Save');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await pressButton('Save');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('submits again after a server error on a field without an input', async () => {
  const error = { code: 'invalid_input', fields: { projectId: { code: 'unavailable' } } };
  const sendValues = jest.fn().mockRejectedValueOnce(error);
  await renderEditedForm({ sendValues });

  await pressButton('Save');
  await pressButton('Save');

  expect(sendValues).toHaveBeenCalledTimes(2);
});

test('ignores a submit while a request is in flight', async () => {
  const sendValues = jest.fn(createDeferredReply().waitForReply);
  await renderEditedForm({ sendValues });

  await pressButton('Save');
  await pressButton('Save');

  expect(sendValues).toHaveBeenCalledTimes(1);
});

test('closes a saved form without the discard dialog', async () => {
  await renderEditedForm({ sendValues: jest.fn() });

  await pressButton('Save');

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('keeps a changed form open when the discard dialog is cancelled', async () => {
  await renderEditedForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Launch');
});

test('closes a changed form when the discard dialog is confirmed', async () => {
  await renderEditedForm();

  await pressButton('Back');
  await pressButton('Discard');

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('skips onSuccess if the screen was closed while the request was in flight', async () => {
  const { waitForReply, sendReply } = createDeferredReply();
  const onSuccess = jest.fn();
  await renderEditedForm({ sendValues: waitForReply, onSuccess });

  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Discard');
  await runAndSettle(() => sendReply(200));

  expect(onSuccess).not.toHaveBeenCalled();
});
