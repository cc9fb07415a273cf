import { addMinutes } from 'date-fns/addMinutes';

import { parseRelativeTime } from './timeline.js';

export function createMeetingStep({ members, projectIds, ticketIds, meetingIds }, meeting) {
  const { at, by, project, start, durationMinutes, rsvpStatuses, agenda = [], ...fields } = meeting;

  async function createMeeting() {
    const startAt = parseRelativeTime(start);
    const { id } = await members[by].post('/meetings', {
      reminderMinutes: 15,
      ...fields,
      startAt,
      endAt: addMinutes(startAt, durationMinutes),
      timeZone: members[by].timeZone,
      projectId: projectIds[project],
      participantIds: Object.keys(rsvpStatuses).map((memberKey) => members[memberKey].id),
      ticketIds: agenda.map((title) => ticketIds[title]),
    });
    meetingIds[meeting.title] = id;
    for (const [memberKey, rsvpStatus] of Object.entries(rsvpStatuses)) {
      if (rsvpStatus)
        await members[memberKey].patch(`/meetings/${id}/attendance?scope=following`, { rsvpStatus });
    }
  }

  return { at, run: createMeeting };
}

export function createProposalStep({ members, projectIds, ticketIds, meetingIds }, proposal) {
  const { at, by, project, ticket, meeting, starts, ...fields } = proposal;

  function createProposal() {
    return members[by].post('/meeting-proposals', {
      ...fields,
      startTimes: starts.map(parseRelativeTime),
      timeZone: members[by].timeZone,
      projectId: projectIds[project],
      ticketId: ticketIds[ticket],
      meetingId: meetingIds[meeting],
    });
  }

  return { at, run: createProposal };
}
