const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['index.ts', 'src/**/*.{ts,tsx}', 'modules/**/*.ts', 'dev/**/*.{ts,tsx}'];
const TEST_FILES = ['**/__tests__/**', 'tests/**', 'e2e/**', 'benchmarks/**'];

// In both lists, a layer may import only from itself and from the layers after it.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['routes'],
  ['stores'],
  ['services'],
  ['content'],
  ['core'],
];
const CORE_LAYERS = [
  ['importers', 'monitor'],
  ['editor'],
  ['controllers'],
  ['runtime'],
  ['document'],
  ['moduleKinds'],
  ['eventTypes'],
  ['surface'],
  ['protocols'],
  ['common'],
];

function listLayerZones(root, layers) {
  const toPath = (directory) => `${root}/${directory}`;
  return layers.slice(1).map((layer, index) => ({
    target: layer.map(toPath),
    from: layers
      .slice(0, index + 1)
      .flat()
      .map(toPath),
  }));
}

const DEEP_RELATIVE_IMPORTS = {
  regex: '^(\\.\\./){3}(?!.*\\.json$)',
  message: 'Import it through "@/".',
};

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
  { rules: { 'no-restricted-imports': ['error', { patterns: [DEEP_RELATIVE_IMPORTS] }] } },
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
            ...listLayerZones('./src', APP_LAYERS),
            ...listLayerZones('./src/core', CORE_LAYERS),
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
        {
          patterns: [
            DEEP_RELATIVE_IMPORTS,
            { group: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@shopify/*'] },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', '**/*.config.js', 'plugins/**', 'scripts/**', 'tests/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
