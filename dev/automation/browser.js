import { chromium } from 'playwright-core';
import which from 'which';

// The headless shell is first, because a full browser also renders its own toolbar for every context.
const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return executablePath;
}

export function launchBrowser() {
  // Playwright's own arguments turn off background networking, component updates and sync.
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] });
}
