import { prepareStatement } from './query.js';

export const EVENT_CHANNEL = 'kwitek_events';

/** PostgreSQL delivers the events to every server process at commit. Each may take at most 8,000 bytes. */
export async function publishEvents(transaction, events) {
  const payloads = events.map((event) => JSON.stringify(event));
  await prepareStatement(
    transaction.raw('select pg_notify(?, payload) from unnest(?::text[]) as payload', [
      EVENT_CHANNEL,
      payloads,
    ]),
  );
}
