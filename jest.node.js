/** Returns the Jest configuration of a workspace whose tests run on Node. */
function createNodeJestConfig(displayName) {
  const tsconfig = {
    target: 'ES2022',
    module: 'commonjs',
    allowJs: true,
    esModuleInterop: true,
    isolatedModules: true,
    experimentalDecorators: true,
    useDefineForClassFields: false,
  };
  return {
    displayName,
    testMatch: ['**/__tests__/**/*.test.ts'],
    transform: { '\\.[jt]s$': ['ts-jest', { tsconfig, diagnostics: false }] },
    transformIgnorePatterns: ['/node_modules/(?!@zip\\.js/)'],
  };
}

module.exports = { createNodeJestConfig };
