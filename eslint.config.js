import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Builds an `import/no-restricted-paths` zone: files in `layer` may not import from `forbiddenLayers`. */
function createLayerZone(root, layer, forbiddenLayers) {
  return { target: `${root}/${layer}`, from: forbiddenLayers.map((name) => `${root}/${name}`) };
}

const IMPORT_ZONES = [
  createLayerZone('.', 'common', ['backend', 'frontend', 'dev', 'e2e']),
  createLayerZone('.', 'backend/src', ['frontend', 'dev', 'e2e']),
  { target: ['frontend/src', 'frontend/App.js', 'frontend/index.js'], from: ['backend', 'dev', 'e2e'] },
  createLayerZone('backend/src', 'routes', ['services', 'models']),
  createLayerZone('backend/src', 'controllers', ['routes', 'models']),
  createLayerZone('backend/src', 'services', ['routes', 'controllers']),
  createLayerZone('backend/src', 'models', ['routes', 'controllers', 'services']),
  createLayerZone('frontend/src', 'components', ['screens']),
  createLayerZone('frontend/src', 'hooks', ['screens']),
  createLayerZone('frontend/src', 'api', ['screens', 'components', 'hooks']),
  createLayerZone('frontend/src', 'store', ['screens', 'components', 'hooks']),
  createLayerZone('frontend/src', 'services', ['screens', 'components', 'hooks']),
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
    files: ['frontend/src/**'],
    ignores: ['frontend/src/constants/theme.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{6,8}$|rgba?\\()/]',
          message: 'Colour literals belong in constants/theme.js.',
        },
      ],
    },
  },
]);
