export const LANGUAGES = ['en', 'pl', 'ru'];
export const DEFAULT_LANGUAGE = 'en';

export const ROLES = ['admin', 'team', 'client'];
export const STAFF_ROLES = ['admin', 'team'];

export const TICKET_STATUSES = ['new', 'in_progress', 'unclear', 'on_hold', 'deferred', 'done', 'rejected'];
export const CLOSED_TICKET_STATUSES = ['done', 'rejected'];
export const OPEN_TICKET_STATUSES = TICKET_STATUSES.filter(
  (status) => !CLOSED_TICKET_STATUSES.includes(status),
);
export const TICKET_PRIORITIES = ['low', 'normal', 'high', 'urgent'];
export const TICKET_CATEGORIES = ['bug', 'idea', 'question', 'change'];
export const SIGN_OFFS = ['accepted', 'disputed'];
export const APPROVAL_DECISIONS = ['approved', 'declined', 'withdrawn'];

export const REMINDER_MINUTES = [0, 5, 15, 30, 60, 1440];
export const DEFAULT_REMINDER_MINUTES = 15;
export const RSVP_STATUSES = ['accepted', 'tentative', 'declined'];
export const RECURRENCE_FREQUENCIES = ['daily', 'weekdays', 'weekly', 'biweekly', 'monthly'];
export const SERIES_SCOPES = ['this', 'following'];
