/**
 * Metro's transform options, for the app and its preview. Expo's experimental import support turns
 * each exported constant and class into a getter, which slows the engine down on Hermes. It also
 * makes class-validator throw "Cannot set property default" on the web.
 */
module.exports = async function getTransformOptions() {
  return { transform: { experimentalImportSupport: false, inlineRequires: false } };
};
