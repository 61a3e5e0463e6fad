const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Data flows left to right, so a layer may import only from those before it.
const layers = ['features', 'api', 'db', 'sync', 'hooks', 'components'];
const layerZones = layers.slice(0, -1).map((layer, index) => ({
  target: `src/${layer}`,
  from: layers.slice(index + 1).map((later) => `src/${later}`),
}));

const missingOnHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'withResolvers' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DurationFormat'].map(
    (property) => ({ object: 'Intl', property })
  ),
].map((member) => ({ ...member, message: 'Hermes lacks this. Use es-toolkit or date-fns.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'playwright-report']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The compiler checks these, and they would parse every dependency to do it again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['src/db', 'src/components'], from: 'src/api' },
            { target: 'src/components', from: 'src/sync' },
            {
              target: ['index.ts', 'app', 'src'],
              from: ['dev', 'test', 'e2e', 'bench', 'scripts'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...missingOnHermes],
    },
  },
  {
    // Playwright's fixtures call a `use` that is no React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
