import { renderHook } from '@testing-library/react-native';
import { useCurrentTime } from '../../src/hooks/useCurrentTime';
import { advanceTime, setAppState } from '../helpers/deviceEvents';

test('updates at the start of each minute', async () => {
  jest.setSystemTime(new Date('2027-01-12T10:00:45Z'));
  const { result } = renderHook(useCurrentTime);

  await advanceTime(15_000);
  expect(result.current).toEqual(new Date('2027-01-12T10:01:00Z'));

  await advanceTime(60_000);
  expect(result.current).toEqual(new Date('2027-01-12T10:02:00Z'));
});

test('updates when the app enters the foreground', async () => {
  const { result } = renderHook(useCurrentTime);

  jest.setSystemTime(new Date('2027-01-13T08:30:10Z'));
  await setAppState('active');

  expect(result.current).toEqual(new Date('2027-01-13T08:30:10Z'));
});
