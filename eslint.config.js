const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const UI_DIRECTORIES = ['features', 'navigation', 'components', 'contexts', 'hooks', 'styles'];

function createImportZone(targetDirectories, forbiddenDirectories) {
  return {
    target: targetDirectories.map((directory) => `./src/${directory}`),
    from: forbiddenDirectories.map((directory) => `./src/${directory}`),
  };
}

const IMPORT_ZONES = [
  createImportZone(['utils'], ['domain']),
  createImportZone(['utils', 'domain', 'services'], ['store']),
  createImportZone(['utils', 'domain', 'store'], UI_DIRECTORIES),
  createImportZone(['components', 'contexts', 'hooks', 'styles', 'services'], ['features']),
  createImportZone(['utils', 'domain', 'store', 'App.js', ...UI_DIRECTORIES], ['services']),
  { target: './src', from: ['./dev', './test'] },
];

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['ios/', 'android/', '**/dist/', 'e2e/output/', '**/.expo/']),
  expoConfig,
  {
    settings: { 'import/resolver': { node: { paths: [`${__dirname}/src`, __dirname] } } },
    rules: { curly: 'error', 'no-nested-ternary': 'error', 'prefer-const': 'error' },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: 'Hermes on iOS does not implement signDisplay.' },
        {
          selector:
            'CallExpression:matches([callee.object.name="log"], [callee.name=/^log(Warning|Error)$/])[arguments.length>0][arguments.0.type!="Literal"]',
          message: 'The technical log takes a string literal, so that no name or note can reach it.',
        },
        { selector: 'BinaryExpression > Literal[value="web"]', message: 'Pass a fake from dev/index.js instead.' },
      ],
    },
  },
  {
    files: ['src/domain/**/*.js', 'src/utils/**/*.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)([-/]|$)' }] }],
    },
  },
  {
    files: ['**/*.config.js', '{bench,e2e,plugins,scripts}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/__tests__/**/*.js', 'test/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node, setTimeZone: 'readonly' } },
  },
]);
