import { addMinutes } from 'date-fns/addMinutes';

import { parseRelativeTime } from './timeline.js';

export function createMeetingSteps({ members, projectIds, ticketIds, meetingIds }, meeting) {
  const { at, by, project, start, durationMinutes, rsvpStatuses, agenda = [], followUp, ...fields } = meeting;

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

  async function followUpMeeting() {
    const meetingId = meetingIds[meeting.title];
    await members[by].patch(`/meetings/${meetingId}`, { summary: followUp.summary });
    await members[by].post('/tickets', { ...followUp.ticket, projectId: projectIds[project], meetingId });
  }

  return [{ at, run: createMeeting }, ...(followUp ? [{ at: followUp.at, run: followUpMeeting }] : [])];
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
