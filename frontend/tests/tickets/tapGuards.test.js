import { render, screen } from '@testing-library/react-native';
import TicketTapGuard from '../../src/components/tickets/TicketTapGuard';
import ConfirmDialogForm from '../../src/components/ui/ConfirmDialogForm';
import { advanceTime } from '../helpers/deviceEvents';
import { buildTicket } from '../helpers/records';

const ANDROID_DOUBLE_TAP_TIMEOUT_MS = 300;

test("disables a dialog's confirm button for Android's double-tap timeout", async () => {
  render(<ConfirmDialogForm confirmLabel="Delete" />);

  await advanceTime(ANDROID_DOUBLE_TAP_TIMEOUT_MS - 1);
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();

  await advanceTime(1);
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test("blocks a changed ticket's controls for Android's double-tap timeout", async () => {
  render(<TicketTapGuard ticket={buildTicket()} />);
  screen.rerender(<TicketTapGuard ticket={buildTicket({ status: 'done' })} />);

  await advanceTime(ANDROID_DOUBLE_TAP_TIMEOUT_MS - 1);
  expect(screen.root).toHaveProp('pointerEvents', 'box-only');

  await advanceTime(1);
  expect(screen.root).toHaveProp('pointerEvents', 'auto');
});
