import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';
import qrCode from 'qrcode-terminal';

import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins.js';
import { loadDevEnvironment } from '../server/environment.js';

const ACCOUNT_CHECK_TIMEOUT_MS = 10_000;

/** Also returns false if `expo whoami` fails for lack of internet access. */
function isSignedInToExpo() {
  const options = {
    shell: true,
    stdio: 'ignore',
    timeout: ACCOUNT_CHECK_TIMEOUT_MS,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
  };
  return spawnSync('expo whoami', options).status === 0;
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

const { PORT, PUSH_GATEWAY_PORT, METRO_PORT, REACT_NATIVE_PACKAGER_HOSTNAME } = loadDevEnvironment();
const lanAddress = REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress();
const phoneUrl = `exp://${lanAddress}:${METRO_PORT}`;
// Expo Go on an iPhone requires the account name in the manifest, which `--offline` omits.
const isOffline = !isSignedInToExpo();
const iphoneHint = isOffline ? '; for an iPhone, first run "npx expo login"' : '';
const loginLines = Object.values(TEST_LOGINS).map(({ role, email }) => `  ${role.padEnd(8)}${email}`);

qrCode.generate(phoneUrl, { small: true });
console.log(`Phone     ${phoneUrl} (scan the code to open it in Expo Go${iphoneHint})
Preview   http://localhost:${METRO_PORT}
API       http://localhost:${PORT}

Test logins, each with the password ${TEST_PASSWORD}
${loginLines.join('\n')}
`);

const apiCommand =
  'nodemon --quiet --no-stdin --watch ../backend/src --watch ../common/src --watch server server/index.js';
const metroCommand = {
  command: `expo start --port ${METRO_PORT} ${isOffline ? '--offline' : ''}`,
  env: {
    EXPO_PUBLIC_API_PORT: PORT,
    EXPO_PUBLIC_PUSH_GATEWAY_PORT: PUSH_GATEWAY_PORT,
    EXPO_NO_QR_CODE: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  },
};

// `raw` leaves the terminal to Expo's keyboard shortcuts.
const { result } = concurrently([apiCommand, metroCommand], {
  raw: true,
  killOthersOn: ['success', 'failure'],
  successCondition: 'first',
});
await result.catch(() => {
  process.exitCode = 1;
});
