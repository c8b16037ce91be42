const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const UNMIRRORED_CLASS =
  '/(^|[\\s:])-?(m[lr]|p[lr]|left|right|space-x|border-[lr]|rounded-[tb]?[lr])-|\\btext-(start|end)\\b|\\brtl:/';

// Each of these works in the browser preview and fails, or differs, on a phone.
const previewOnlySyntax = [
  {
    selector: `JSXAttribute[name.name=/[cC]lassName$/] :matches(Literal[value=${UNMIRRORED_CLASS}], TemplateElement[value.raw=${UNMIRRORED_CLASS}])`,
    message: 'Use ms-, me-, ps-, pe-, start-, end- or gap-: this class differs between platforms.',
  },
  {
    selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > ArrowFunctionExpression",
    message: 'NativeWind discards a function-valued style on a phone. Use an active: class.',
  },
  {
    selector:
      "JSXOpeningElement[name.object.name='Animated'] > JSXAttribute[name.name='className']",
    message: 'className has no effect on an Animated component. Use style.',
  },
  {
    selector: "BinaryExpression > Literal[value='web']",
    message: 'Production code has no browser branch. Add a service and a stand-in in dev/.',
  },
];

const missingInHermes = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message: 'Hermes lacks this API. Use src/i18n.',
  })),
  { property: 'toSorted', message: 'Hermes lacks toSorted. Use lodash/sortBy.' },
  { property: 'toLocaleString', message: 'The output depends on the OS version. Use src/i18n.' },
];

module.exports = defineConfig([
  globalIgnores(['server', 'android', 'ios', '**/dist*', '**/.expo', 'src/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.config.js', 'dev/scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': ['error', ...previewOnlySyntax],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-globals': [
        'error',
        ...['__DEV__', 'window', 'document', 'localStorage', 'sessionStorage', 'crypto'],
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/dev/**', '@/testing/*'], message: 'Entry points pass stand-ins in.' },
          ],
          paths: [{ name: 'lodash', message: 'Import lodash/<function>: Metro keeps all of it.' }],
        },
      ],
    },
  },
  {
    files: ['e2e/**'],
    // Playwright's fixture callback is named `use`, which is not a React hook.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
