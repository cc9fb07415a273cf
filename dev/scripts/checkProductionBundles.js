import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins.js';

const FRONTEND_DIRECTORY = path.resolve(import.meta.dirname, '../../frontend');
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e)\/|\/node_modules\/(@kwitek\/dev|react-native-web)\//;
const FORBIDDEN_TEXTS = [TEST_PASSWORD, ...Object.values(TEST_LOGINS).map(({ email }) => email)];

function readExportedFile(filePath) {
  return readFile(path.join(FRONTEND_DIRECTORY, 'dist', filePath), 'utf8');
}

// Without bytecode the bundle is searchable text, and the export also runs on Arm Linux.
execSync('expo export --platform ios --platform android --source-maps --no-bytecode', {
  cwd: FRONTEND_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: '1' },
  stdio: 'inherit',
});

const { fileMetadata } = JSON.parse(await readExportedFile('metadata.json'));
for (const platform of ['ios', 'android']) {
  const bundlePath = fileMetadata[platform].bundle;
  const bundle = await readExportedFile(bundlePath);
  const { sections } = JSON.parse(await readExportedFile(`${bundlePath}.map`));
  const sources = sections.flatMap(({ map }) => map.sources);
  assert.ok(sources.includes('/frontend/index.js'), 'Source map paths must start at the repository root');

  const violations = [
    ...sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    ...FORBIDDEN_TEXTS.filter((text) => bundle.includes(text)),
  ];
  assert.ok(violations.length === 0, `The ${platform} bundle contains ${violations.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, and no test login`);
}
