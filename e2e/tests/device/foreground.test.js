import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestPanel, openPhone } from '../../helpers/index.js';

/** Switches away from the app and back, and resolves to the response status of each of `paths`. */
async function returnToForeground({ page, setPermission }, paths) {
  const responses = Promise.all(paths.map((path) => page.waitForResponse(`**${path}`)));
  await setPermission('camera', 'granted');
  return (await responses).map((response) => response.status());
}

test('unchanged lists cost a 304 after a return to the foreground, and stay on the screen', async () => {
  const { admin } = await createTestPanel();
  const phone = await openPhone(admin);
  const paths = ['/me/meetings', '/projects'];
  await returnToForeground(phone, paths);

  assert.deepEqual(await returnToForeground(phone, paths), [304, 304]);
  await phone.page.getByRole('button', { name: /^Website/ }).waitFor();
});
