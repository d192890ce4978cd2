const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@shopify',
  'nativewind',
  'standard-navigation',
  'unzipit',
  'uuid',
];

function project(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  // The app ships through React Compiler, so it is tested that way.
  for (const [, options] of Object.values(preset.transform).filter(Array.isArray)) {
    if (options.caller) options.caller.supportsReactCompiler = true;
  }
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver.js',

    setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.tsx'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      // The build that Metro picks.
      '^jszip$': 'jszip/dist/jszip.min.js',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
