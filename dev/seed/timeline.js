import { db } from '@kwitek/backend/src/config/database.js';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addMinutes } from 'date-fns/addMinutes';
import { parse } from 'date-fns/parse';
import { startOfMinute } from 'date-fns/startOfMinute';
import { sortBy } from 'es-toolkit';

/** Parses a time relative to now: `'-40m'` is 40 minutes ago, `'+2d 14:30'` two working days ahead. */
export function parseRelativeTime(relativeTime) {
  const [offsetText, timeOfDay] = relativeTime.split(' ');
  const offset = Number.parseInt(offsetText, 10);
  const now = startOfMinute(new Date());
  return timeOfDay ? parse(timeOfDay, 'HH:mm', addBusinessDays(now, offset)) : addMinutes(now, offset);
}

async function getDatabaseTime() {
  const [{ time }] = await db.raw('select clock_timestamp()::text as time');
  return time;
}

/** Moves every timestamp that the server wrote during a step to that step's time. */
async function backdateRows(stepIntervals) {
  const columns = await db('information_schema.columns')
    .select({ table: 'table_name', column: 'column_name' })
    .whereRaw(
      `table_schema = 'public' and data_type = 'timestamp with time zone' and is_generated = 'NEVER'`,
    );

  for (const { table, column } of columns) {
    // Deadlines and meeting times fall on whole minutes, and stay as they were sent.
    await db.raw(
      `update :table: set :column: = step.target_time
       from json_to_recordset(:steps) as step(start_time timestamptz, end_time timestamptz, target_time timestamptz)
       where :column: between step.start_time and step.end_time and :column: <> date_trunc('minute', :column:)`,
      { table, column, steps: JSON.stringify(stepIntervals) },
    );
  }
}

/** Runs `{at, run}` steps in chronological order. The API accepts no past times, so SQL backdates them. */
export async function runTimeline(steps) {
  const stepIntervals = [];
  for (const { at, run } of sortBy(steps, [(step) => parseRelativeTime(step.at).getTime()])) {
    const startTime = await getDatabaseTime();
    await run();
    const endTime = await getDatabaseTime();
    stepIntervals.push({ start_time: startTime, end_time: endTime, target_time: parseRelativeTime(at) });
  }
  await backdateRows(stepIntervals);
}
