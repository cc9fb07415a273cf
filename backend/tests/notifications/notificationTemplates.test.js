import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APP_URL_PREFIX, LANGUAGES, NOTIFICATION_TEMPLATES, parseAppUrl } from '@kwitek/common';
import { renderNotification } from '../../src/locales/notificationText.js';
import { composeDigestMail, composeMeetingChangeMail } from '../../src/mail/notificationMail.js';
import { START_AT } from '../helpers/meetings.js';

// Matches a missing value, and the key of a missing text.
const UNRESOLVED_PATTERN = /undefined|null|\b(mail|notifications|ticketStatus)\.\w/;
const MEETING = { title: 'Design review', startAt: START_AT };

const FIELDS_BY_TARGET = {
  ticket: { ticketNumber: 42, ticket: { title: 'Checkout fails', description: 'Nobody can pay' } },
  goals: { params: { title: 'Beta', dueAt: START_AT, remainingMinutes: 60 } },
  meeting: { params: MEETING, meeting: { location: 'Room 2', summary: 'The logo is agreed' } },
  calendar: { params: MEETING },
  proposal: { params: { title: 'Spring campaign', startTimes: [START_AT] } },
};

const PARAMS_BY_TEMPLATE = {
  status: { status: 'done' },
  ticket_due: { dueAt: START_AT, remainingMinutes: 60 },
  due_changed: { dueAt: START_AT },
  handover: {},
  meeting_updated: { ...MEETING, changedFields: ['location'] },
  meeting_reminder: { ...MEETING, remainingMinutes: 15 },
  project_meetings_cancelled: { meetingCount: 2, meetings: [MEETING] },
  project_meetings_restored: { meetingCount: 5, meetings: [MEETING] },
};

function buildRow(template, language) {
  const { type, target } = NOTIFICATION_TEMPLATES[template];
  const { params = {}, ...fields } = FIELDS_BY_TARGET[target] ?? {};
  return {
    template,
    type,
    params: PARAMS_BY_TEMPLATE[template] ?? params,
    panelId: 'panel-1',
    panelName: 'Northline',
    projectId: 'project-1',
    projectName: 'Website',
    targetId: 'target-1',
    actor: { name: 'Olga' },
    reader: { language, timeZone: 'Europe/Warsaw' },
    createdAt: new Date(),
    ...fields,
  };
}

for (const [template, { mailPolicy, target }] of Object.entries(NOTIFICATION_TEMPLATES)) {
  test(`renders ${template} in each language`, () => {
    const texts = LANGUAGES.map((language) => renderNotification(buildRow(template, language)).text);

    assert.doesNotMatch(texts.join('\n'), UNRESOLVED_PATTERN);
    assert.equal(new Set(texts).size, LANGUAGES.length);
  });

  if (mailPolicy === 'never') continue;

  test(`mails ${template} in each language, with a link that the app accepts`, () => {
    for (const language of LANGUAGES) {
      const recipient = { id: 'user-1', email: 'anna@example.com', language };
      const row = buildRow(template, language);
      const { text } =
        mailPolicy === 'immediate'
          ? composeMeetingChangeMail(recipient, row)
          : composeDigestMail(recipient, [row]);

      assert.doesNotMatch(text, UNRESOLVED_PATTERN);
      assert.equal(parseAppUrl(APP_URL_PREFIX + text.match(/\/open#(.+)/)[1]).target, target);
    }
  });
}
