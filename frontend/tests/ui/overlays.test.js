import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import ActionSheet from '../../src/components/ui/ActionSheet';
import Button from '../../src/components/ui/Button';
import ConfirmDialog from '../../src/components/ui/ConfirmDialog';
import OptionSheet from '../../src/components/ui/OptionSheet';
import { useOverlay } from '../../src/hooks/useOverlay';
import { navigationRef } from '../../src/utils/navigationRef';
import { runAndSettle } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { renderComponent } from '../helpers/renderScreen';

const OPTIONS = [
  { value: 'bug', label: 'Bug' },
  { value: 'idea', label: 'Idea' },
];

function DeleteMenu(dialogProps) {
  const menu = useOverlay();
  const dialog = useOverlay();

  return (
    <>
      <Button label="Menu" onPress={menu.showOverlay} />
      <ActionSheet actions={[false, { label: 'Delete', onPress: dialog.showOverlay }]} {...menu.props} />
      <ConfirmDialog title="Delete Website?" confirmLabel="Confirm" {...dialog.props} {...dialogProps} />
    </>
  );
}

async function openDialog(dialogProps) {
  await renderComponent(<DeleteMenu {...dialogProps} />);
  await pressButton('Menu');
  await pressButton('Delete');
}

test('replaces a sheet with the dialog that its action opens', async () => {
  await openDialog();

  expect(screen.getByRole('heading', { name: 'Delete Website?' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('hides the screen from screen readers only while an overlay is open', async () => {
  await openDialog();
  expect(screen.queryByRole('button', { name: 'Menu' })).toBeNull();

  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});

test('consumes Android back to close the overlay', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderComponent(<DeleteMenu />);
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Menu');
  platform.restore();
  const handleBackPress = jest.fn(addEventListener.mock.lastCall[1]);

  await runAndSettle(handleBackPress);

  expect(handleBackPress).toHaveReturnedWith(true);
  expect(screen.queryByText('Delete')).toBeNull();
});

test('closes the overlay when another screen opens', async () => {
  await openDialog();

  await runAndSettle(() => navigationRef.navigate('TicketDetail'));

  expect(screen.queryByText('Delete Website?')).toBeNull();
});

test('enables the confirmation when the typed name matches in any case and spacing', async () => {
  await openDialog({ expectedName: 'Żółty Sklep', nameLabel: 'Name' });
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();

  await enterText('Name', ' żółty  sklep ');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('keeps the dialog open and shows an error toast when onConfirm rejects', async () => {
  await openDialog({ onConfirm: jest.fn().mockRejectedValue({ code: 'not_allowed' }) });

  await pressButton('Confirm');

  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('closes a single-choice sheet on selection', async () => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  await renderComponent(<OptionSheet options={OPTIONS} value="bug" {...handlers} />);

  await pressControl('radio', 'Idea');

  expect(handlers.onChange).toHaveBeenCalledWith('idea');
  expect(handlers.onClose).toHaveBeenCalled();
});

test.each([
  ['Idea', ['bug', 'idea']],
  ['Bug', []],
])('toggles %s in a multiple-choice sheet and stays open', async (label, expectedValues) => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  await renderComponent(<OptionSheet isMultiple options={OPTIONS} value={['bug']} {...handlers} />);

  await pressControl('checkbox', label);

  expect(handlers.onChange).toHaveBeenCalledWith(expectedValues);
  expect(handlers.onClose).not.toHaveBeenCalled();
});
