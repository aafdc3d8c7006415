// Apart from the server's tests: the Node flag that PGlite needs would stop Jest from compiling the app's ES modules as Metro does.
const presets = { ios: require('jest-expo/ios/jest-preset'), android: require('jest-expo/android/jest-preset') };

/** A Jest project that runs the app's tests as `platform` would load it. */
const project = platform => {
  const { watchPlugins, ...preset } = presets[platform];
  const [untransformed, ...others] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    rootDir: require('node:path').join(__dirname, '../..'),
    testMatch: ['<rootDir>/tests/phone/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(app/)?dist/'],
    testEnvironment: require.resolve('./support/PhoneEnvironment'),
    resolver: require.resolve('./support/resolver'),
    setupFilesAfterEnv: [require.resolve('./support/nativeModules.ts')],
    transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(uuid|@shopify/flash-list|'), ...others],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['expo/internal/babel-preset'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
  };
};

module.exports = { testTimeout: 240_000, projects: [project('ios'), project('android')] };
