// The wall-clock start that `step_count` repeats lead to from `anchor`. The count can be negative.
const PROJECTED_START_SQL = `anchor + case meetings.frequency
  when 'daily' then make_interval(days => step_count)
  when 'weekly' then make_interval(weeks => step_count)
  when 'biweekly' then make_interval(weeks => 2 * step_count)
  when 'monthly' then make_interval(months => step_count)
  when 'weekdays' then make_interval(days =>
    step_count + 2 * floor((least(weekday, 5) - 1 + step_count) / 5.0)::integer - greatest(weekday - 5, 0)
  )
end`;

// The nearest earlier and later occurrence, preferably one that was not moved. In a monthly series, the last
// day of a short month can stand in for a later day, so any other date is preferred too.
const NEIGHBOURS_SQL = `
  select distinct on (step_count > 0)
    sibling.is_moved_individually, step_count, ${PROJECTED_START_SQL} as projected_start
  from meetings as sibling,
    lateral (select sibling.start_at at time zone meetings.time_zone as anchor) as anchors,
    lateral (
      select meetings.occurrence_number - sibling.occurrence_number as step_count,
        extract(isodow from anchor)::integer as weekday,
        extract(day from anchor) < 31 and extract(day from anchor + interval '1 day') = 1 as is_short_month_end
    ) as steps
  where sibling.series_id = meetings.series_id and sibling.id <> meetings.id
  order by step_count > 0, sibling.is_moved_individually,
    meetings.frequency = 'monthly' and is_short_month_end, abs(step_count)`;

export async function up(knex) {
  await knex.raw(`
    -- The start that the series gives an occurrence. It is an exception while start_at differs.
    alter table meetings add series_start_at timestamptz(3);

    update meetings set series_start_at = start_at, occurrence_count = (
      select max(occurrence_number) from meetings as sibling where sibling.series_id = meetings.series_id
    )
    where series_id is not null;

    -- is_moved_individually was also set by a new duration, and stayed set after a move back.
    update meetings set series_start_at = coalesce((
      select case when is_on_schedule then meetings.start_at else projected_start at time zone meetings.time_zone end
      from (${NEIGHBOURS_SQL}) as neighbours,
        lateral (select projected_start = meetings.start_at at time zone meetings.time_zone as is_on_schedule) as checks
      order by neighbours.is_moved_individually, is_on_schedule desc, step_count desc
      limit 1
    ), start_at)
    where series_id is not null and is_moved_individually;

    alter table meetings drop is_moved_individually, add check ((series_id is null) = (series_start_at is null));
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
