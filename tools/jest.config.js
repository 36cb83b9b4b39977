const { createNodeJestConfig } = require('../jest.node');

/** zip.js, and music-metadata with its dependencies. */
const ES_MODULE_PACKAGES = [
  '@zip.js',
  'music-metadata',
  '@borewit',
  'media-typer',
  'strtok3',
  'token-types',
  'win-guid',
];

module.exports = {
  ...createNodeJestConfig('tools'),
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};
