import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';
import qrCode from 'qrcode-terminal';

import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins.js';
import { loadDevEnvironment } from '../server/environment.js';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

const { PORT, PUSH_GATEWAY_PORT, METRO_PORT, REACT_NATIVE_PACKAGER_HOSTNAME } = loadDevEnvironment();
const lanAddress = REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress();
const phoneUrl = `exp://${lanAddress}:${METRO_PORT}`;
const loginLines = Object.values(TEST_LOGINS).map(({ role, email }) => `  ${role.padEnd(8)}${email}`);

qrCode.generate(phoneUrl, { small: true });
console.log(`Phone     ${phoneUrl} (scan the code to open it in Expo Go)
Preview   http://localhost:${METRO_PORT}
API       http://localhost:${PORT}

Test logins, each with the password ${TEST_PASSWORD}
${loginLines.join('\n')}
`);

const apiCommand =
  'nodemon --quiet --no-stdin --watch ../backend/src --watch ../common/src --watch server server/index.js';
const metroCommand = {
  command: `expo start --offline --port ${METRO_PORT}`,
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
