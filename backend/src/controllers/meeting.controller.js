import * as attendanceService from '../services/attendance.service.js';
import * as meetingService from '../services/meeting.service.js';
import * as conflictService from '../services/meetingConflict.service.js';
import * as writeService from '../services/meetingWrite.service.js';

export async function getMeeting({ membership, input }, response) {
  response.json(await meetingService.getVisibleMeeting(membership, input.meetingId));
}

export async function listAttendedMeetings({ membership }, response) {
  response.json(await attendanceService.listAttendedMeetings(membership));
}

export async function listTicketMeetings({ membership, input }, response) {
  response.json(await meetingService.listTicketMeetings(membership, input));
}

export async function listConflicts({ membership, input }, response) {
  response.json(await conflictService.listConflicts(membership, input));
}

export async function createMeeting({ membership, input }, response) {
  response.status(201).json(await writeService.createMeeting(membership, input));
}

export async function updateMeeting({ membership, input }, response) {
  const { meetingId, ...fields } = input;
  response.json(await writeService.updateMeeting(membership, meetingId, fields));
}

export async function updateAttendance({ membership, input }, response) {
  const { meetingId, ...fields } = input;
  response.json(await attendanceService.updateAttendance(membership, meetingId, fields));
}

export async function deleteMeeting({ membership, input }, response) {
  await writeService.deleteMeeting(membership, input.meetingId, input.scope);
  response.status(204).end();
}
