import { act } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import BottomSheet from '../../src/components/ui/BottomSheet';
import { renderComponent } from '../helpers/renderScreen';

/** Returns the sheet's `onClose` after a drag that finishes with `finalStep`, `'end'` or `'cancel'`. */
async function dragSheet(event, finalStep) {
  const onClose = jest.fn();
  await renderComponent(<BottomSheet title="Status" onClose={onClose} />);
  const dragGesture = createGestureController('sheet-drag');

  await act(async () => {
    dragGesture.begin();
    dragGesture.activate();
    dragGesture[finalStep](event);
    await jest.advanceTimersByTimeAsync(0);
  });
  return onClose;
}

test.each([
  ['a long drag', { translationY: 120, velocityY: 0 }],
  ['a fling', { translationY: 30, velocityY: 1200 }],
])('closes after %s downwards', async (description, event) => {
  expect(await dragSheet(event, 'end')).toHaveBeenCalledTimes(1);
});

test.each([
  ['a short drag', { translationY: 30, velocityY: 0 }, 'end'],
  ['a long drag that ends in a fling upwards', { translationY: 120, velocityY: -1200 }, 'end'],
  ['a long drag that the system cancels', { translationY: 120, velocityY: 0 }, 'cancel'],
])('stays open after %s', async (description, event, finalStep) => {
  expect(await dragSheet(event, finalStep)).not.toHaveBeenCalled();
});
