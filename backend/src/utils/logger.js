import { Logger } from 'graphile-worker';

/** Logs the stack only: the other properties of a database error can hold row values. */
export function logError(context, error) {
  console.error(`${context}: ${error.stack}`);
}

export const jobLogger = new Logger(() => (level, message) => {
  if (level === 'error') console.error(`Job worker: ${message}`);
});
