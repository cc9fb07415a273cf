import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { range } from 'es-toolkit';
import { sendDueReminders } from '../../src/services/reminder.service.js';
import { createTestGoal, DEADLINE, updateTestGoal } from '../helpers/goals.js';
import { shiftInstant } from '../helpers/meetings.js';
import { createOtherProject, createTestPanel } from '../helpers/members.js';
import { listNotifications } from '../helpers/notifications.js';
import { createTestTicket, readBody, updateTestProject, updateTestTicket } from '../helpers/records.js';

const DAY_MINUTES = 24 * 60;

const TARGET_TYPES = [
  {
    name: 'ticket',
    expectedText: '#1 in Website is due in 24 hours',
    createTarget: (admin, project, dueAt) => createTestTicket(admin, project, { dueAt }),
    updateTarget: updateTestTicket,
    deadlineField: 'dueAt',
    closingChanges: [{ status: 'done' }, { status: 'rejected' }],
  },
  {
    name: 'goal',
    expectedText: 'Public launch in Website is due in 24 hours',
    createTarget: (admin, project, deadline) => createTestGoal(admin, project, { deadline }),
    updateTarget: updateTestGoal,
    deadlineField: 'deadline',
    closingChanges: [{ done: true }],
  },
];

/** Runs one scan at each of `remainingMinutes` before `deadline`. */
async function runScans(remainingMinutes, deadline = DEADLINE) {
  for (const minutes of remainingMinutes) await sendDueReminders(new Date(shiftInstant(deadline, -minutes)));
}

async function listRemainingMinutes(member) {
  return (await listNotifications(member, 'deadline')).map(({ params }) => params.remainingMinutes).reverse();
}

for (const {
  name,
  expectedText,
  createTarget,
  updateTarget,
  deadlineField,
  closingChanges,
} of TARGET_TYPES) {
  describe(`the deadline of a ${name}`, () => {
    async function createPanelWithTarget(deadline = DEADLINE) {
      const panel = await createTestPanel();
      return { ...panel, target: await createTarget(panel.admin, panel.project, deadline) };
    }

    test('notifies once per offset', async () => {
      const { client } = await createPanelWithTarget();

      await runScans([DAY_MINUTES + 1, DAY_MINUTES, DAY_MINUTES - 1, 61, 60, 59, 0]);

      assert.deepEqual(await listRemainingMinutes(client), [DAY_MINUTES, 60]);
    });

    test("notifies staff and the project's clients only", async () => {
      const { admin, team, client, target } = await createPanelWithTarget();
      const { otherClient } = await createOtherProject(admin);

      await runScans([DAY_MINUTES]);

      for (const member of [admin, team, client]) {
        const [{ text, targetId }] = await listNotifications(member, 'deadline');
        assert.deepEqual([text, targetId], [expectedText, target.id]);
      }
      assert.deepEqual(await listRemainingMinutes(otherClient), []);
    });

    test('notifies once for concurrent scans', async () => {
      const { client } = await createPanelWithTarget();

      await Promise.all(range(8).map(() => runScans([60])));

      assert.deepEqual(await listRemainingMinutes(client), [60]);
    });

    test('skips an offset that had passed at creation', async () => {
      const deadline = shiftInstant(new Date(), 120);
      const { client } = await createPanelWithTarget(deadline);

      await runScans([119, 60], deadline);

      assert.deepEqual(await listRemainingMinutes(client), [60]);
    });

    test('skips the offsets that had passed when it was changed', async () => {
      const { admin, client, target } = await createPanelWithTarget();
      const deadline = shiftInstant(new Date(), 30);
      await updateTarget(admin, target, { [deadlineField]: deadline });

      await runScans([29], deadline);

      assert.deepEqual(await listRemainingMinutes(client), []);
    });

    test('notifies again after a change', async () => {
      const { admin, client, target } = await createPanelWithTarget();
      await runScans([60]);
      const deadline = shiftInstant(DEADLINE, 2 * DAY_MINUTES);
      await updateTarget(admin, target, { [deadlineField]: deadline });

      await runScans([DAY_MINUTES, 60], deadline);

      assert.deepEqual(await listRemainingMinutes(client), [60, DAY_MINUTES, 60]);
    });

    test('sends only the latest offset after downtime', async () => {
      const { client } = await createPanelWithTarget();

      await runScans([30, 29]);

      assert.deepEqual(await listRemainingMinutes(client), [30]);
    });

    test('sends nothing once it has passed', async () => {
      const { client } = await createPanelWithTarget();

      await runScans([0, -1]);

      assert.deepEqual(await listRemainingMinutes(client), []);
    });

    test('sends nothing while the project is archived, and the latest offset after a restore', async () => {
      const { admin, client, project } = await createPanelWithTarget();
      await updateTestProject(admin, project, { archived: true });
      await runScans([DAY_MINUTES, 60]);

      await updateTestProject(admin, project, { archived: false });
      await runScans([45]);

      assert.deepEqual(await listRemainingMinutes(client), [45]);
    });

    test('sends nothing to a member who muted deadlines', async () => {
      const { client } = await createPanelWithTarget();
      await readBody(client.patch('/me/notification-settings').send({ deadlines: false }));

      await runScans([60]);

      assert.deepEqual(await listRemainingMinutes(client), []);
    });

    for (const changes of closingChanges) {
      test(`sends nothing after the change ${JSON.stringify(changes)}`, async () => {
        const { admin, client, target } = await createPanelWithTarget();
        await updateTarget(admin, target, changes);

        await runScans([DAY_MINUTES, 60]);

        assert.deepEqual(await listRemainingMinutes(client), []);
      });
    }

    test(`loses its notifications when the ${name} is deleted`, async () => {
      const { admin, client, target } = await createPanelWithTarget();
      await runScans([60]);

      await readBody(admin.delete(`/${name}s/${target.id}`));

      assert.deepEqual(await listRemainingMinutes(client), []);
    });
  });
}
