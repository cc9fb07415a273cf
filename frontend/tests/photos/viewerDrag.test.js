import { screen } from '@testing-library/react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import PhotoViewer from '../../src/components/photos/PhotoViewer';
import { renderComponent } from '../helpers/renderScreen';

test.each([
  { isMotionReduced: false, translateY: 200, released: true, expectedCallCount: 1 },
  { isMotionReduced: false, translateY: 200, released: false, expectedCallCount: 0 },
  { isMotionReduced: true, translateY: 200, released: false, expectedCallCount: 1 },
  { isMotionReduced: true, translateY: 40, released: false, expectedCallCount: 0 },
])('calls onClose for a vertical drag: %j', async ({ isMotionReduced, expectedCallCount, ...pullEvent }) => {
  jest
    .spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion')
    .mockReturnValue(isMotionReduced);
  const onClose = jest.fn();
  await renderComponent(<PhotoViewer urls={['/media/1']} index={0} onClose={onClose} />);

  screen.UNSAFE_getByType(Gallery).props.onVerticalPull(pullEvent);
  await jest.advanceTimersByTimeAsync(0);

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
