import { compact } from 'es-toolkit';
import createCalendar from 'ical-generator';

const PRODUCT_ID = { company: 'Kwitek', product: 'Kwitek' };

/** The call link is not the event's URL, because ical-generator would escape its commas and semicolons. */
function buildRequestFields({ location, callUrl, notes, reminderMinutes }) {
  return {
    status: 'CONFIRMED',
    location: location ?? callUrl,
    description: compact([callUrl, notes]).join('\n\n'),
    alarms: [{ type: 'display', trigger: reminderMinutes * 60 }],
  };
}

/** Returns nodemailer's `icalEvent`: an RFC 5546 message from `sender` that names only this guest. */
export function buildCalendarPart({ meetingId, email, sequence, kind, event }, sender) {
  const method = kind === 'cancellation' ? 'CANCEL' : 'REQUEST';
  const calendar = createCalendar({ prodId: PRODUCT_ID, method });
  calendar.createEvent({
    id: meetingId,
    sequence,
    start: new Date(event.startAt),
    end: new Date(event.endAt),
    summary: event.title,
    // RFC 5545 has no escape for a double quote in a parameter value.
    organizer: { name: sender.name.replaceAll('"', "'"), email: sender.address },
    // Nobody reads replies to the sender's address.
    attendees: [{ email, rsvp: false }],
    ...(method === 'CANCEL' ? { status: 'CANCELLED' } : buildRequestFields(event)),
  });
  return { method, content: calendar.toString() };
}
