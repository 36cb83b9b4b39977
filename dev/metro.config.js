const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With experimental import support, class-validator throws "Cannot set property default" on web.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
