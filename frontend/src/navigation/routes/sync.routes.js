import DeviceCalendarScreen from '../../screens/sync/DeviceCalendarScreen';

export default { DeviceCalendar: DeviceCalendarScreen };
