const node = {
  testEnvironment: 'node',
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  modulePathIgnorePatterns: ['/dist/'],
};

module.exports = {
  testTimeout: 60_000,
  // Each embedded database holds its WebAssembly memory until its worker ends.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...node, displayName: 'server', testMatch: ['<rootDir>/{server,rules,bench}/**/*.test.ts'] },
    { ...node, displayName: 'app', testMatch: ['<rootDir>/{app,tests/native}/**/*.test.ts'] },
  ],
};
