import { normalizeEmail } from '@kwitek/common';
import { assertDatabaseReachable, closeDatabase } from '../config/database.js';
import { PLAN_LIMITS } from '../config/plans.js';
import { setOwnerPlan } from '../services/panel.service.js';
import { runCommand } from '../utils/command.js';

const PLANS = Object.keys(PLAN_LIMITS);

await runCommand(async () => {
  const [ownerEmail, planArgument] = process.argv.slice(2);
  const plan = planArgument?.toLowerCase();
  if (!PLANS.includes(plan)) throw new Error(`Usage: npm run set-plan -- <owner-email> <${PLANS.join('|')}>`);

  await assertDatabaseReachable();
  const panelName = await setOwnerPlan(normalizeEmail(ownerEmail), plan);
  await closeDatabase();
  console.log(`Set the plan of "${panelName}" to ${plan}`);
});
