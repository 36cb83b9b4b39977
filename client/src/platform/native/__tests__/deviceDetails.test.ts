import { getDeviceDetails } from '../deviceDetails';

jest.mock('react-native-device-info', () => {
  jest.requireActual('react-native').NativeModules.RNDeviceInfo = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    appVersion: '1.2.0',
    buildNumber: '7',
    systemName: 'iOS',
    systemVersion: '18.1',
    model: 'iPhone 15',
  };
  return jest.requireActual('react-native-device-info');
});

it('describes the app and the device', () => {
  expect(getDeviceDetails()).toEqual({
    appVersion: '1.2.0',
    buildNumber: '7',
    systemName: 'iOS',
    systemVersion: '18.1',
    model: 'iPhone 15',
  });
});
