module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // By default each use of a re-exported name calls a getter, which is slow on Hermes. This
      // copies the values instead, so no import cycle may pass through the engine's index files.
      test: (filePath) => /[\\/]engine[\\/]src[\\/].*index\.ts$/.test(filePath),
      assumptions: { constantReexports: true },
    },
  ],
};
