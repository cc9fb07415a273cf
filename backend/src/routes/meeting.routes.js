import { Router } from 'express';
import { listCalendarItems } from '../controllers/calendar.controller.js';
import * as controller from '../controllers/meeting.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { listCalendarItemsRules } from '../validations/calendar.validation.js';
import {
  createMeetingRules,
  listConflictsRules,
  listTicketMeetingsRules,
  meetingIdRules,
  scopedMeetingRules,
  updateAttendanceRules,
  updateMeetingRules,
} from '../validations/meeting.validation.js';

const router = Router();

router.get('/calendar', parseInput(listCalendarItemsRules), listCalendarItems);
router.get('/me/meetings', controller.listAttendedMeetings);
router.get('/tickets/:ticketId/meetings', parseInput(listTicketMeetingsRules), controller.listTicketMeetings);
router.get('/meetings/conflicts', parseInput(listConflictsRules), controller.listConflicts);
router.post('/meetings', parseInput(createMeetingRules), controller.createMeeting);
router.get('/meetings/:meetingId', parseInput(meetingIdRules), controller.getMeeting);
router.patch('/meetings/:meetingId', parseInput(updateMeetingRules), controller.updateMeeting);
router.delete('/meetings/:meetingId', parseInput(scopedMeetingRules), controller.deleteMeeting);
router.patch(
  '/meetings/:meetingId/attendance',
  parseInput(updateAttendanceRules),
  controller.updateAttendance,
);

export default router;
