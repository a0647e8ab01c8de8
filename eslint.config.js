const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['index.ts', 'src/**/*.{ts,tsx}', 'modules/**/*.ts', 'dev/**/*.{ts,tsx}'];
const TEST_FILES = ['**/__tests__/**', 'tests/**', 'e2e/**', 'benchmarks/**'];

// Each layer may import only from itself and from the layers after it.
const LAYERS = [['screens'], ['components', 'hooks'], ['stores'], ['services'], ['core']];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((upperLayer) =>
    upperLayer.map((directory) => `./src/${directory}`)
  ),
}));

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'ios/**', 'android/**', 'benchmarks/build/**'] },
  expoConfig,
  {
    // The compiler checks these, and the rules are slow because they parse every dependency.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement:not([openingElement.name.name=/Text$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=Literal])',
          message: 'Text outside a Text component throws on a phone, though not in a browser.',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.ts', './src', './modules'], from: ['./dev', './tests'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/core/**', 'src/content/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@shopify/*'] },
      ],
    },
  },
  {
    files: ['*.config.js', '**/*.config.js', 'plugins/**', 'scripts/**', 'tests/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
