import expoPreset from 'jest-expo/jest-preset.js';

const PLATFORMS = ['ios', 'android', 'web'];

/** Returns the project that runs `*.<platform>.test.js`. The iOS project also runs tests with no suffix. */
function createProject(platform) {
  const transformer = [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/frontend', '<rootDir>/core'],
    testMatch: [`<rootDir>/test/frontend/**/*${platform === 'ios' ? '' : `.${platform}`}.test.js`],
    testPathIgnorePatterns: PLATFORMS.filter((other) => other !== platform).map(
      (other) => `\\.${other}\\.test\\.js$`,
    ),
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    // The d3 packages ship only ES modules.
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(d3-|'),
    ),
    // Jest ignores the `react-native` field that gives Metro the source in which the worklets can be compiled.
    moduleNameMapper: { '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2' },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: platform === 'web' ? [] : ['react-native-gesture-handler/jestSetup.js'],
  };
}

export default { projects: PLATFORMS.map(createProject), testTimeout: 60_000 };
