import DateTimePicker from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import DateTimeSheet from '../../src/components/ui/DateTimeSheet';
import { dateTimePicker } from '../../src/services/device/dateTimePicker';
import { renderComponent } from '../helpers/renderScreen';

test.each([
  [true, 'en@hours=h23'],
  [false, 'en@hours=h12'],
])('with uses24hourClock %s, gives the iOS picker the locale %s', async (uses24hourClock, expectedLocale) => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Warsaw', uses24hourClock, firstWeekday: 2 }]);

  await renderComponent(<DateTimeSheet title="Starts" mode="time" initialValue={new Date()} />, {
    services: { ...createFakeServices(), dateTimePicker },
  });

  expect(screen.UNSAFE_getByType(DateTimePicker).props.locale).toBe(expectedLocale);
});
