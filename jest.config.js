// "node" runs *.test.ts on real SQLite and files; "android" and "ios" run *.device.test.ts(x) under jest-expo.
const ESM_PACKAGES = [
  '@exodus/bytes',
  '@noble/hashes',
  'bwip-js',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'mime',
  'postal-mime',
];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@tamagui',
  '@expo',
  'expo',
  'standard-navigation',
];

const createIgnorePatterns = (packages) => [`/node_modules/(?!(.*/node_modules/)?(${packages.join('|')}))`];

const createDeviceProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.device.test.{ts,tsx}'],
  transformIgnorePatterns: createIgnorePatterns([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
});

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.device\\.test\\.'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: createIgnorePatterns(ESM_PACKAGES),
      // This export has only an "import" condition, which Jest does not resolve.
      moduleNameMapper: { '^bwip-js/generic$': '<rootDir>/node_modules/bwip-js/dist/bwip-js-gen.mjs' },
    },
    createDeviceProject('android'),
    createDeviceProject('ios'),
  ],
};
