const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const jsxA11y = require('eslint-plugin-jsx-a11y');
const globals = require('globals');

const LAYERS = ['shell', 'screens', 'widgets', 'features', 'entities', 'shared'];
const SLICED = ['screens', 'widgets', 'features', 'entities'];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  message: 'Imports run downward only.',
}));
const siblingImports = SLICED.flatMap((layer) =>
  readdirSync(`${__dirname}/src/${layer}`).map((slice) => ({
    target: `./src/${layer}/${slice}`,
    from: `./src/${layer}`,
    except: [`./${slice}`],
    message: 'A slice does not import its siblings.',
  })),
);

const sliceInternals = {
  regex: `^@/(${SLICED.join('|')})/[^/]+/`,
  message: 'Enter a slice through its index.',
};
const wholeLibraries = {
  regex: '^(date-fns|zod|@expo-google-fonts/inter)$',
  message: 'Import the part you need by its own path: Metro ships all of an index.',
};
const deviceModules = {
  regex: '^(expo-(?!image$|status-bar$)|@react-native-community/|react-native-keyboard-controller)',
  allowTypeImports: true,
  message: 'Only shared/platform imports device modules.',
};
const unnamedControls = {
  regex: '^react-native$',
  importNamePattern: '^(Pressable|Touchable.*|Button|Switch|Text|TextInput|Alert|Modal)$',
  message: 'Use shared/ui, whose controls require a spoken name.',
};
const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [sliceInternals, wholeLibraries, ...patterns] }],
});

const hermesLacks = 'Hermes lacks this, though Node and browsers have it.';
const missingIntl = [
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'DurationFormat',
  'Locale',
];

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-phones/', '.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    plugins: { 'jsx-a11y': jsxA11y },
    rules: {
      ...forbid(deviceModules, unnamedControls),
      'import/no-restricted-paths': ['error', { zones: [...upwardImports, ...siblingImports] }],
      // The type check does this, and knows about types.
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'jsx-a11y/aria-props': 'error',
      'jsx-a11y/aria-proptypes': 'error',
      'jsx-a11y/aria-role': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-properties': [
        'error',
        ...missingIntl.map((property) => ({ object: 'Intl', property, message: hermesLacks })),
        ...['formatToParts', 'formatRange', 'toSorted'].map((property) => ({
          property,
          message: hermesLacks,
        })),
      ],
    },
  },
  { files: ['src/shared/ui/**'], rules: forbid(deviceModules) },
  { files: ['src/shared/platform/**'], rules: forbid() },
  { files: ['**/*'], ignores: ['src/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
