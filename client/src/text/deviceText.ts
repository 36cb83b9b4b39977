import type { DeviceDetails } from '../platform';

/** Returns "1.0.0 (12)". */
export function formatAppVersion({ appVersion, buildNumber }: DeviceDetails): string {
  return `${appVersion} (${buildNumber})`;
}

/** Returns "Pixel 8, Android 15". */
export function formatDevice({ model, systemName, systemVersion }: DeviceDetails): string {
  return `${model}, ${systemName} ${systemVersion}`;
}
