import type { DeviceDetails } from '../../platform';
import { formatAppVersion, formatDevice } from '../../text/deviceText';

export function getCoverUrl(contentUrl: string, itemId: string): string {
  return `${contentUrl}/catalog/${encodeURIComponent(itemId)}/cover`;
}

export function getBugFormUrl(contentUrl: string, details: DeviceDetails): string {
  const query = new URLSearchParams({
    appVersion: formatAppVersion(details),
    device: formatDevice(details),
  });
  return `${contentUrl}/bug-reports/new?${query}`;
}
