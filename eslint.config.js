import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Builds an `import/no-restricted-paths` zone: files in `layer` may not import from `forbiddenLayers`. */
function createLayerZone(root, layer, forbiddenLayers) {
  return { target: `${root}/${layer}`, from: forbiddenLayers.map((name) => `${root}/${name}`) };
}

/** Builds the zones that let each of `directories` import only from those before it. */
function createOrderedZones(root, directories) {
  return directories
    .slice(0, -1)
    .map((directory, index) => createLayerZone(root, directory, directories.slice(index + 1)));
}

const SERVER_LAYERS = [
  'utils',
  'config',
  'locales',
  'domain',
  'media',
  'mail',
  'models',
  'services',
  'validations',
  'middleware',
  'controllers',
  'routes',
  'realtime',
  'jobs',
  'scripts',
];

const APP_LAYERS = [
  'constants',
  'locales',
  'utils',
  'store',
  'api',
  'services',
  'hooks',
  'components',
  'screens',
  'navigation',
];

// The subdirectories of each app layer, in the same kind of order.
const APP_FEATURES = [
  'ui',
  'forms',
  'device',
  'auth',
  'sync',
  'files',
  'photos',
  'attachments',
  'messages',
  'offline',
  'notifications',
  'members',
  'settings',
  'workspaces',
  'projects',
  'approvals',
  'tickets',
  'goals',
  'releases',
  'chat',
  'meetings',
  'calendar',
];

const IMPORT_ZONES = [
  createLayerZone('.', 'common', ['backend', 'frontend', 'dev', 'e2e']),
  createLayerZone('.', 'backend/src', ['frontend', 'dev', 'e2e']),
  createLayerZone('.', 'dev', ['e2e']),
  { target: ['frontend/src', 'frontend/App.js', 'frontend/index.js'], from: ['backend', 'dev', 'e2e'] },
  createLayerZone('backend/src', 'routes', ['services', 'models']),
  createLayerZone('backend/src', 'controllers', ['models']),
  ...createOrderedZones('backend/src', SERVER_LAYERS),
  ...createOrderedZones('frontend/src', APP_LAYERS),
  ...APP_LAYERS.flatMap((layer) => createOrderedZones(`frontend/src/${layer}`, APP_FEATURES)),
];

const COLOR_LITERAL_RESTRICTION = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{6,8}$|rgba?\\()/]',
  message: 'Colour literals belong in constants/theme.js.',
};

// Node and the browser accept everything below, so neither Jest nor the preview would fail on it.
const HERMES_MESSAGE = 'Hermes may lack this. Use es-toolkit or date-fns.';
const NON_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'isWellFormed' },
  { property: 'toWellFormed' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Intl' },
];
const BROWSER_GLOBALS = ['crypto', 'document', 'localStorage', 'location', 'navigator', 'window'];
const PHONE_SYNTAX_RESTRICTIONS = [
  {
    // Methods of Set.
    selector: 'CallExpression[callee.property.name=/^(union|intersection|difference|isSu(b|per)setOf)$/]',
    message: HERMES_MESSAGE,
  },
  {
    selector:
      'JSXExpressionContainer LogicalExpression[operator="&&"] > :matches([name=/^count$|Count$/], [property.name=/^(count|length|size)$|Count$/]).left',
    message: 'A count of 0 is rendered outside Text, which is an error on a phone. Compare it with 0.',
  },
  {
    selector: 'JSXOpeningElement[name.name=/^(App)?Text$/] > JSXAttribute[name.name="aria-live"]',
    message: 'Text ignores aria-live on a phone. Use useAnnouncement.',
  },
  {
    selector: 'JSXAttribute[name.name="automaticOffset"]',
    message: 'Its measurement fails during a screen transition. Use <Screen isKeyboardAvoiding>.',
  },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 250],
      'no-nested-ternary': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Its index loads every function. Import from "date-fns/<name>".' },
      ],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', 'backend/**', 'common/tests/**', 'dev/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['frontend/tests/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['frontend/src/**', 'frontend/App.js', 'frontend/index.js', 'common/src/**', 'dev/phone.js'],
    ignores: ['frontend/src/constants/theme.js'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...NON_HERMES_PROPERTIES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', COLOR_LITERAL_RESTRICTION, ...PHONE_SYNTAX_RESTRICTIONS],
    },
  },
]);
