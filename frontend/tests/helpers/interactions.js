import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './deviceEvents';

/** Presses the control, then applies the responses and renders that follow. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
