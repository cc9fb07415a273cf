import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import PillRadioGroup from '../../src/components/ui/PillRadioGroup';

const OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'overdue', label: 'Overdue' },
];

test('scrolls to 64 points before a newly selected option', () => {
  render(<PillRadioGroup options={OPTIONS} value="all" />);
  fireEvent(screen.getByRole('radio', { name: 'Overdue' }), 'layout', {
    nativeEvent: { layout: { x: 464 } },
  });

  screen.rerender(<PillRadioGroup options={OPTIONS} value="overdue" />);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 400 });
});
