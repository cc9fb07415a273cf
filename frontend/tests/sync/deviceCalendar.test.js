import { buildDeviceEvent, createSyncServices, PLATFORMS } from './syncFixtures';

describe.each(PLATFORMS)('deviceCalendar on %s', (platform) => {
  const range = [new Date('2027-01-13T14:30:00Z'), new Date('2027-01-13T16:00:00Z')];

  test('lists an event that lies only partly in the range', async () => {
    const { deviceCalendar } = createSyncServices({ platform });
    deviceCalendar.addEvent(buildDeviceEvent());

    expect(await deviceCalendar.listEvents(['work'], ...range)).toMatchObject([{ title: 'Dentist' }]);
  });

  test('lists nothing for an unknown calendar id', async () => {
    const { deviceCalendar } = createSyncServices({ platform });
    deviceCalendar.addEvent(buildDeviceEvent());

    expect(await deviceCalendar.listEvents(['deleted'], ...range)).toEqual([]);
  });

  test('resolves to null for a missing event', async () => {
    const { deviceCalendar } = createSyncServices({ platform });

    expect(await deviceCalendar.getEvent('404')).toBeNull();
  });

  test('rejects without permission, instead of reporting the event as missing', async () => {
    const { deviceCalendar } = createSyncServices({ platform, permission: 'blocked' });

    await expect(deviceCalendar.getEvent('1')).rejects.toMatchObject({
      code: expect.stringMatching(/PERMISSIONS$/),
    });
  });
});
