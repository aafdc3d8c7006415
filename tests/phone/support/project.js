const presets = { ios: require('jest-expo/ios/jest-preset'), android: require('jest-expo/android/jest-preset') };

/** A Jest project that runs the app's tests as `platform` would load it. */
module.exports = platform => {
  const { watchPlugins, ...preset } = presets[platform];
  const [untransformed, ...others] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/tests/phone/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(app/)?dist/'],
    testEnvironment: require.resolve('./PhoneEnvironment'),
    resolver: require.resolve('./resolver'),
    setupFilesAfterEnv: [require.resolve('./nativeModules.ts')],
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
