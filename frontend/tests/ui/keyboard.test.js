import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { KeyboardAwareScrollView, KeyboardEvents } from 'react-native-keyboard-controller';
import Button from '../../src/components/ui/Button';
import ConfirmDialogForm from '../../src/components/ui/ConfirmDialogForm';
import FormScreen from '../../src/components/ui/FormScreen';
import { renderComponent } from '../helpers/renderScreen';

test('keeps the caret above a footer that large text has enlarged', async () => {
  const footerHeight = 140;
  await renderComponent(<FormScreen footer={<Button label="Save" />} />);

  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: footerHeight } } });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(footerHeight);
});

test("scrolls a dialog to its input when the keyboard's animation has ended", async () => {
  await renderComponent(<ConfirmDialogForm confirmLabel="Delete" expectedName="Website" nameLabel="Name" />);
  const [eventName, listener] = KeyboardEvents.addListener.mock.lastCall;

  listener();

  expect(eventName).toBe('keyboardDidShow');
  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollToEnd).toHaveBeenCalledTimes(1);
});
