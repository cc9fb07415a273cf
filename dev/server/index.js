import { runCommand } from '@kwitek/backend/src/utils/command.js';

import { startDevServer } from './devServer.js';
import { loadDevEnvironment } from './environment.js';

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  | ')}\n`);
}

const { METRO_PORT } = loadDevEnvironment();
// The preview is opened under several host names, but always on Metro's port.
const corsOrigin = new RegExp(`:${METRO_PORT}$`);
await runCommand(() => startDevServer({ corsOrigin, onMail: printMail }));
