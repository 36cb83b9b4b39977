import {
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

import type { DeviceDetails } from '../device';

export function getDeviceDetails(): DeviceDetails {
  return {
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
    systemName: getSystemName(),
    systemVersion: getSystemVersion(),
    model: getModel(),
  };
}
