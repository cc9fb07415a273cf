import { runCommand } from '@kwitek/backend/src/utils/command.js';

import { startDevServer } from './devServer.js';
import { loadDevEnvironment } from './environment.js';

// An invite or reset code stands alone on its line.
const CODE_PATTERN = /^[A-Z\d]{6,8}$/m;

function printMail({ to, subject, text }) {
  const [code] = text.match(CODE_PATTERN) ?? [];
  console.log(`Mail to ${to}: ${subject}${code ? ` (code ${code})` : ''}`);
}

const { METRO_PORT } = loadDevEnvironment();
// The preview is opened under several host names, but always on Metro's port.
const corsOrigin = new RegExp(`:${METRO_PORT}$`);
await runCommand(() => startDevServer({ corsOrigin, onMail: printMail }));
