const untranspiledPackages = [
  '@?react-native',
  '@dr.pogodin',
  '@shopify',
  'lucide-react-native',
  'nanoid',
  'nitro-core',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  // Real Skia, so that tests read real pixels.
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  roots: ['<rootDir>/lib', '<rootDir>/test'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {presets: ['module:@react-native/babel-preset']},
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackages.join('|')})`,
  ],
};

const unitProject = {
  ...sharedConfig,
  displayName: 'unit',
  testMatch: ['<rootDir>/test/**/*.test.js', '!**/test/native/entry/**'],
  setupFiles: [
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup.js',
  ],
};

// Runs index.js with the files and package exports that Metro picks for `platform`.
const createEntryProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  testMatch: [`<rootDir>/test/native/entry/{,${platform}/}*.test.js`],
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testEnvironmentOptions: {customExportConditions: ['react-native']},
  // Jest ignores the package's "react-native" field.
  moduleNameMapper: {
    '^@shopify/react-native-skia$': '@shopify/react-native-skia/src',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
});

module.exports = {
  projects: [unitProject, ...['ios', 'android'].map(createEntryProject)],
  // Tests time nothing: the limit only ends one that hangs.
  testTimeout: 120000,
};
