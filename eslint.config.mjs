import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** The directories of src/ that each directory may import. */
const LAYER_DEPENDENCIES = {
  navigation: ['screens', 'design', 'domain'],
  screens: ['hooks', 'stores', 'services', 'components', 'design', 'i18n', 'domain'],
  hooks: ['stores', 'components', 'i18n', 'domain'],
  stores: ['services', 'storage', 'domain'],
  services: ['domain'],
  storage: ['domain'],
  components: ['design', 'i18n', 'domain'],
  platform: ['services', 'specs'],
  i18n: ['domain'],
  design: [],
  domain: [],
  specs: [],
};

function createLayerConfig([layer, dependencies]) {
  const forbiddenDirectories = [...Object.keys(LAYER_DEPENDENCIES), 'dev', 'test'].filter(
    directory => directory !== layer && !dependencies.includes(directory),
  );
  const routeTypeException = layer === 'screens' ? '(?!navigation/routes$)' : '';
  const layerPattern = {
    regex: `^(\\.\\./)+${routeTypeException}(${forbiddenDirectories.join('|')})/`,
    message: `src/${layer} may import only: ${dependencies.join(', ') || 'itself'}.`,
  };
  const packageRootPattern = {
    regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
    allowTypeImports: true,
    message: 'Import single modules: Metro bundles everything that a package root exports.',
  };
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [layerPattern, packageRootPattern] }] },
  };
}

const HERMES_MESSAGE = 'It is missing or incorrect on Hermes, although it works in Node.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['URL', 'URLSearchParams', 'structuredClone', 'TextDecoder'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter', 'NumberFormat'].map(
      property => ({
        object: 'Intl',
        property,
        message: HERMES_MESSAGE,
      }),
    ),
    { property: 'toSorted', message: HERMES_MESSAGE },
  ],
};

const LITERAL_TEXT_SELECTORS = [
  'JSXText[value=/\\S/]',
  'JSXAttribute[name.name=/^(aria-label|label|title|subtitle|body|placeholder|text)$/] > Literal',
];

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'vendor', 'test-results'] },
  eslint.configs.recommended,
  typescript.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['{src,dev}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...hermesRules,
      // A log line could contain a management URL or an access URL.
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^\\.\\.?/(platform|dev|test)/' }] },
      ],
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT_SELECTORS.map(selector => ({
          selector,
          message: 'User-visible text belongs in src/i18n.',
        })),
      ],
    },
  },
  Object.entries(LAYER_DEPENDENCIES).map(createLayerConfig),
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
