const { createNodeJestConfig } = require('../jest.node');

module.exports = createNodeJestConfig('server');
