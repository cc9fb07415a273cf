import { buildDeviceEvent, buildMeeting, createSyncedPhone, MOVED_INTERVAL, PLATFORMS } from './syncFixtures';

describe.each(PLATFORMS)("events without the user's marker on %s", (platform) => {
  test.each([
    ['edited', [buildMeeting(MOVED_INTERVAL)]],
    ['cancelled', []],
  ])(
    'leaves an event that reuses a stored id untouched when the meeting is %s',
    async (description, meetings) => {
      const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
      deviceCalendar.editEvent(listEvents()[0].id, buildDeviceEvent({ notes: null }));
      const [foreignEvent] = listEvents();

      await runSync(meetings);

      expect(listEvents()).toContainEqual(foreignEvent);
      expect(listEvents()).toHaveLength(1 + meetings.length);
    },
  );

  test('does not delete an event whose id was reused after the listing', async () => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
    const [{ id }] = listEvents();
    jest.spyOn(deviceCalendar, 'listEventsWithin').mockResolvedValueOnce([await deviceCalendar.getEvent(id)]);
    deviceCalendar.editEvent(id, buildDeviceEvent({ notes: null }));

    await runSync([]);

    expect(listEvents()).toMatchObject([{ title: 'Dentist' }]);
  });

  test("leaves another user's event for the same meeting untouched", async () => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
    deviceCalendar.addEvent(buildDeviceEvent({ notes: '[kwitek:user-2:meeting-1:0]' }));
    const [, foreignEvent] = listEvents();

    await runSync([buildMeeting(MOVED_INTERVAL)]);
    await runSync([]);

    expect(listEvents()).toEqual([foreignEvent]);
  });
});
