import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A directory of `src/` may import from its own layer and the layers after it. */
const LAYERS = [
  ['app'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['store', 'hooks'],
  ['theme', 'i18n'],
  ['services'],
  ['storage'],
  ['platform'],
  ['domain'],
];
const DIRECTORIES_WITHOUT_REACT = ['services', 'storage', 'domain', 'i18n'];

function createLayerConfig(directory, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = [
    {
      regex: `^(\\.\\./)+(${[...higherDirectories, 'dev', 'test'].join('|')})/(?!routes$)`,
      message: `src/${directory} imports only from lower layers.`,
    },
    { regex: '/platform/ios/', message: 'Only index.js imports the iOS adapters.' },
    {
      regex: '^(lucide-react-native|lodash-es)$',
      allowTypeImports: true,
      message: 'Import by path: Metro bundles the whole barrel.',
    },
  ];
  if (DIRECTORIES_WITHOUT_REACT.includes(directory)) {
    patterns.push({ regex: '^react(-native)?$', message: `src/${directory} has no UI code.` });
  }
  return {
    files: [`src/${directory}/**`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const message = 'Hermes on iOS lacks this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'formatToParts', message },
    ...['Object', 'Map'].map(object => ({ object, property: 'groupBy', message })),
    ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'supportedValuesOf'].map(
      property => ({ object: 'Intl', property, message }),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name=/^(notation|signDisplay|roundingMode)$/]', message },
  ],
};

export default defineConfig(
  { ignores: ['build/', 'coverage/', 'ios/', 'vendor/'] },
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['src/**'], rules: { ...hermesRules, 'no-console': 'error' } },
  LAYERS.flatMap((directories, index) => directories.map(name => createLayerConfig(name, index))),
  {
    files: ['*.config.js', 'test/**'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
);
