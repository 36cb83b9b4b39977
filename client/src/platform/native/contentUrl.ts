import { NativeModules } from 'react-native';

const DEVELOPMENT_SERVER_PORT = 3000;

/**
 * Returns `configuredUrl`, or else the content server on the machine whose Metro served this
 * bundle. metro.config.js refuses to make a release bundle without a configured URL.
 */
export function resolveContentUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/$/, '');
  }
  const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
