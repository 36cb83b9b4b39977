const { createNodeJestConfig } = require('../jest.node');

const nodeConfig = createNodeJestConfig('content');

module.exports = {
  ...nodeConfig,
  transform: { ...nodeConfig.transform, '\\.(png|wav)$': '<rootDir>/test/assetTransformer.js' },
};
