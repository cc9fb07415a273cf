import { readdirSync } from 'node:fs';
import { api } from '../../src/api/baseApi';

test('no API file exports a generated query hook, which would not refetch after missed events', () => {
  const exportEntries = readdirSync('src/api').flatMap((fileName) =>
    Object.entries(jest.requireActual(`../../src/api/${fileName}`)),
  );
  // A lazy query is fetched only by its caller.
  const hookEntries = exportEntries.filter(([name]) => /^use(?!Lazy)\w+Query$/.test(name));

  expect(hookEntries).not.toEqual([]);
  expect(hookEntries.filter(([name, hook]) => hook === api[name])).toEqual([]);
});
