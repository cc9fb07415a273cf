import { readdir } from 'node:fs/promises';
import { before } from 'node:test';

async function importInOrder(directoryUrl) {
  const fileNames = (await readdir(directoryUrl)).filter((fileName) => fileName.endsWith('.test.js'));
  for (const fileName of fileNames.sort()) await import(new URL(fileName, directoryUrl));
}

/**
 * Runs the test files beside `moduleUrl` in this process, so that they share one server and its start-up time.
 * A file that changes the schema or the server's setup needs its own process, and belongs directly in `tests/`.
 */
export function importTestFiles(moduleUrl) {
  const importPromise = importInOrder(new URL('.', moduleUrl));
  // A file may create data at its top level, which must not overlap another file's tests.
  before(() => importPromise);
  return importPromise;
}
