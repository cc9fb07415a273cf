import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

// A workspace's scripts run the files of these directories directly, and all others through an `index.js`.
const DIRECT_DIRECTORIES = { backend: ['.', 'faults'], e2e: [] };

for (const [workspace, directDirectories] of Object.entries(DIRECT_DIRECTORIES)) {
  test(`the test scripts of ${workspace} run every test file`, async () => {
    const filePaths = await readdir(new URL(`../../${workspace}/tests`, import.meta.url), {
      recursive: true,
    });

    const skippedDirectories = filePaths
      .filter((filePath) => filePath.endsWith('.test.js'))
      .map((filePath) => path.dirname(filePath))
      .filter(
        (directory) =>
          !directDirectories.includes(directory) && !filePaths.includes(path.join(directory, 'index.js')),
      );

    assert.deepEqual(skippedDirectories, []);
  });
}
