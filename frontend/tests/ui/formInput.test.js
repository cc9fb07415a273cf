import { fireEvent, render, screen } from '@testing-library/react-native';
import FormInput from '../../src/components/ui/FormInput';
import '../../src/locales';

const PASTED_TEXT = 'Broken button\r\n\r\non the home page';

function pasteText(inputProps) {
  const onChangeText = jest.fn();
  render(<FormInput label="Text" onChangeText={onChangeText} {...inputProps} />);
  fireEvent.changeText(screen.getByLabelText('Text'), PASTED_TEXT);
  return onChangeText;
}

test('replaces pasted line breaks with a space in a wrapping line', () => {
  expect(pasteText({ type: 'wrappingLine' })).toHaveBeenCalledWith('Broken button on the home page');
});

test('keeps pasted line breaks in a multiline input', () => {
  expect(pasteText({ multiline: true })).toHaveBeenCalledWith(PASTED_TEXT);
});
