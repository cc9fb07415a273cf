import * as calendarService from '../services/calendar.service.js';

export async function listCalendarItems({ membership, input }, response) {
  response.json(await calendarService.listCalendarItems(membership, input));
}
