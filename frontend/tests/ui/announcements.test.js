import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import FormField from '../../src/components/ui/FormField';

test('announces a field error to the screen reader once', () => {
  render(<FormField label="Title" />);

  screen.rerender(<FormField label="Title" error="Required" />);
  screen.rerender(<FormField label="Title" error="Required" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Required']]);
});
