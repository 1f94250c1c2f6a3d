const {FlatCompat} = require('@eslint/eslintrc');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

// What each folder of lib/ may import from the others. Keep it one-way.
const layers = {
  ink: [],
  scene: ['ink'],
  services: [],
  tools: ['scene', 'ink'],
  storage: ['scene', 'ink', 'services'],
  paint: ['scene', 'ink'],
  editor: ['scene', 'ink', 'tools', 'services'],
  export: ['paint', 'scene', 'ink', 'services'],
  controls: [],
  screens: [
    'ink',
    'scene',
    'services',
    'tools',
    'storage',
    'paint',
    'editor',
    'export',
    'controls',
  ],
  'platform/native': ['storage', 'services'],
  'platform/browser': ['storage', 'services'],
};

const zones = [
  ...Object.entries(layers).map(([layer, allowed]) => ({
    target: `./lib/${layer}`,
    from: './lib',
    except: [layer, ...allowed].map((folder) => `./${folder}`),
  })),
  {
    target: './App.js',
    from: './lib/platform',
    message: 'Entries hand the services in.',
  },
  {
    target: ['./App.js', './index.js', './lib', './pages'],
    from: ['./test', './dev', './bench'],
    message: 'Nothing that ships may import test or development code.',
  },
];

// All that the shared code may take for granted beyond the language: Hermes has no DOM.
const hermesGlobals = Object.fromEntries(
  [
    'AbortController',
    'atob',
    'btoa',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'performance',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
  ].map((name) => [name, 'readonly']),
);

const nodeGlobalsOff = Object.fromEntries(
  Object.keys(globals.node).map((name) => [name, 'off']),
);

const restrictedSyntax = ['ForInStatement', 'LabeledStatement'];

// Browsers and Node have these, but Hermes and React Native's polyfills do not.
const unsupportedOnHermes = [
  'Identifier[name=/^(Atomics|FinalizationRegistry|Float16Array|Iterator|SharedArrayBuffer)$/]',
  'MemberExpression[property.name=/^(fromAsync|fromBase64|groupBy|throwIfAborted|toBase64|toSorted|transfer)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  // Iterator helpers, such as map.values().filter().
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(entries|keys|values)$/][property.name!="next"]',
  'Literal[regex.flags=/v/]',
].map((selector) => ({selector, message: 'Hermes does not support this.'}));

const browserOnlyPackages = [
  '@sqlite.org/*',
  'canvaskit-wasm',
  'mediabunny',
  'next',
  'react-dom',
  'react-native-web',
  'tinykeys',
];

const tooling = ['*.config.js', '.*.js', '{.ci,bench,dev,scripts,test}/**'];

module.exports = [
  {ignores: ['**/.next/', '**/out/', 'android/', 'ios/', 'vendor/']},
  ...new FlatCompat({baseDirectory: __dirname}).extends(
    'airbnb',
    'airbnb/hooks',
    'plugin:react/jsx-runtime',
  ),
  prettier,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: {ecmaVersion: 'latest'},
      globals: {...nodeGlobalsOff, ...hermesGlobals},
    },
    linterOptions: {noInlineConfig: true},
    settings: {'import/ignore': ['node_modules']},
    rules: {
      'import/no-restricted-paths': ['error', {zones}],
      'import/no-extraneous-dependencies': [
        'error',
        {devDependencies: tooling},
      ],
      // The plugin's resolver cannot read package export maps; both bundlers check those imports.
      'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
      // Following imports into packages is slow and finds nothing of ours.
      'import/no-cycle': ['error', {ignoreExternal: true}],
      // Components live in .js files.
      'react/jsx-filename-extension': ['error', {extensions: ['.js']}],
      // React 19 ignores propTypes and defaultProps.
      'react/prop-types': 'off',
      'react/require-default-props': 'off',
      // Controls pass accessibility props through to the element they wrap.
      'react/jsx-props-no-spreading': 'off',
      // A declared handler costs what an arrow does, which the rule allows.
      'react/jsx-no-bind': 'off',
      // Error types are a few lines each.
      'max-classes-per-file': 'off',
      // Geometry and pixel loops run without a JIT, over typed arrays.
      'no-plusplus': 'off',
      'no-continue': 'off',
      'no-bitwise': 'off',
      'no-param-reassign': ['error', {props: false}],
      // Every engine that we run on has for…of.
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      // Exports and scene files stream: one piece at a time is the point.
      'no-await-in-loop': 'off',
    },
  },
  {
    // The code of the native bundle.
    files: ['index.js', 'App.js', 'lib/**'],
    ignores: ['lib/platform/browser/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': ['error', {patterns: browserOnlyPackages}],
      'no-restricted-syntax': [
        'error',
        ...restrictedSyntax,
        ...unsupportedOnHermes,
      ],
    },
  },
  {
    files: ['pages/**', 'public/**', 'lib/platform/browser/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    // Next replaces process.env.NODE_ENV at build time.
    files: ['pages/**'],
    languageOptions: {globals: {process: 'readonly'}},
  },
  {
    files: tooling,
    languageOptions: {
      globals: {...globals.browser, ...globals.node, ...globals.jest},
    },
  },
];
