import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { createPhone } from '../automation/phone.js';
import { startStack } from '../automation/stack.js';
import { seedDatabase } from '../seed/seedDatabase.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../docs/screenshots');
const RENDER_DELAY_MS = 2000;

async function captureScreens({ page }) {
  function clickControl(role, name) {
    return page.getByRole(role, { name }).first().click();
  }

  async function saveScreenshot(name) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.webp`);
    await sharp(await page.screenshot())
      .webp({ quality: 90 })
      .toFile(outputPath);
  }

  await saveScreenshot('projects');
  await clickControl('button', /^Needs reply/);
  await saveScreenshot('queue');
  await clickControl('button', 'Back');
  await clickControl('button', /^With client/);
  await clickControl('button', /Gift cards/);
  await page.getByText(/^Gift cards as discount codes/).evaluate((text) => text.scrollIntoView());
  await saveScreenshot('ticket');
  await clickControl('button', 'Back');
  await page.getByRole('heading', { name: 'All tickets' }).waitFor();
  await clickControl('button', 'Back');
  await clickControl('button', /^Website/);
  await clickControl('button', /Checkout button hidden/);
  await clickControl('button', /Weekly review/);
  await saveScreenshot('meeting');
  await clickControl('button', 'Back');
  await clickControl('button', 'Back');
  await clickControl('tab', 'Chat');
  await saveScreenshot('chat');
  await clickControl('button', 'Back');
  await clickControl('tab', 'Calendar');
  await saveScreenshot('calendar');
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const stack = await startStack();
try {
  await seedDatabase(stack.apiUrl);
  const phone = await createPhone(stack, { scale: 2 });
  await phone.startApp();
  await phone.signIn({ email: TEST_LOGINS.olga.email, password: TEST_PASSWORD });
  await captureScreens(phone);
} finally {
  await stack.stopStack();
}
