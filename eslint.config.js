// Enforces the import direction (views → hooks → core ← platform, dev) and Hermes-safe globals.
const { builtinModules } = require('node:module');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];
const APP_DIRECTORIES = ['app', 'views', 'components', 'hooks', 'constants', 'utils', 'core', 'platform'];
const TOOL_DIRECTORIES = ['dev', 'e2e', 'bench', 'tests', 'scripts'];

/** The directories that each layer may import from, besides its own. */
const ALLOWED_IMPORTS = {
  app: ['views', 'components', 'hooks', 'constants', 'utils', 'core'],
  views: ['components', 'hooks', 'constants', 'utils', 'core'],
  components: ['hooks', 'constants', 'utils', 'core'],
  hooks: ['constants', 'utils', 'core'],
  constants: ['core'],
  utils: ['constants', 'core'],
  core: [],
  platform: ['core'],
};

const NODE_MODULES = {
  regex: `^(node:|(${builtinModules.filter((name) => name !== 'buffer').join('|')})$)`,
  message: 'App code runs on Hermes, which has no Node modules.',
};
const ZOD_ROOT_MODULE = {
  regex: '^zod$',
  message: 'Import zod/v3. Metro does not tree-shake, and the root entry adds 500 kB to the bundle.',
};
const UI_MODULES = {
  regex: '^(@?react|@?expo|@tamagui|@tanstack|@shopify|zustand)',
  message: 'core/ imports no React or Expo module; declare a service in core/services.ts.',
};
const STATEFUL_CORE_MODULES = {
  regex: '^(\\.\\./)+core/(?!models$|errors$|text/)',
  allowTypeImports: true,
  message: 'Read and write through a hook. Only core/models, core/errors and core/text are pure.',
};

const restrictDirectories = (directories) => ({
  regex: `^(\\.\\./)+(${directories.join('|')})/`,
  message: 'Imports point one way: views → hooks → core ← platform, dev.',
});

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

function createLayerConfig([layer, allowedLayers]) {
  const otherLayers = APP_DIRECTORIES.filter((name) => name !== layer && !allowedLayers.includes(name));
  const patterns = [
    restrictDirectories([...otherLayers, ...TOOL_DIRECTORIES]),
    NODE_MODULES,
    ZOD_ROOT_MODULE,
  ];
  if (layer === 'core') patterns.push(UI_MODULES);
  if (['views', 'components', 'constants', 'utils'].includes(layer)) patterns.push(STATEFUL_CORE_MODULES);
  return restrictImports([`${layer}/**/*.{ts,tsx}`], patterns);
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'dev/public/vendor', 'test-results']),
  expoConfig,
  {
    // tsc reports these faster, and without parsing node_modules.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
  restrictImports(['index.ts'], [{ regex: '^\\./dev/', message: 'The release imports nothing from dev/.' }]),
  restrictImports(['dev/**/*.{ts,tsx}'], [restrictDirectories(['platform', 'e2e', 'bench', 'tests'])]),
  {
    files: APP_DIRECTORIES.map((directory) => `${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'DecompressionStream', 'TextDecoder', 'crypto', 'document', 'window', '__DEV__'],
      ],
      'no-restricted-properties': ['error', { object: 'Intl', property: 'Segmenter' }],
    },
  },
]);
