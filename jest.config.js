const untranspiledPackages = [
  '@?react-native',
  '@dr.pogodin',
  '@shopify',
  'lucide-react-native',
  'nanoid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // Real Skia, so that tests read real pixels.
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  roots: ['<rootDir>/lib', '<rootDir>/test'],
  setupFiles: [
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup.js',
  ],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {presets: ['module:@react-native/babel-preset']},
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackages.join('|')})`,
  ],
  // Tests time nothing: the limit only ends one that hangs.
  testTimeout: 120000,
};
