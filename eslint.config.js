const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const { configs } = require('typescript-eslint')

// From the top down: a layer imports only from itself and the layers after it.
const LAYERS = [
  ['app/src/app'],
  ['app/src/components'],
  ['app/src/store'],
  ['app/src/lib'],
  ['app/src/i18n', 'app/src/theme.ts'],
]

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}))

const TEST_FILES = ['**/*.test.{ts,tsx}', 'app/tests/**', 'e2e/**']

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'test-results/', 'app/src/lib/api/schema.ts']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: { 'no-nested-ternary': 'error' },
  },
  { files: ['**/*.{ts,tsx}'], extends: [configs.strict] },
  {
    files: ['app/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: 'app', from: ['dev', 'app/tests'] }] },
      ],
    },
  },
])
