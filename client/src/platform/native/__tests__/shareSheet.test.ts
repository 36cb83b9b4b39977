import { NativeModules } from 'react-native';

import { shareSheet } from '../shareSheet';

jest.mock('react-native-share', () => {
  jest.requireActual('react-native').NativeModules.RNShare = { getConstants: () => ({}) };
  return jest.requireActual('react-native-share');
});

it('shares a file by its encoded URL and MIME type', async () => {
  NativeModules.RNShare.open = jest.fn(async () => ({ success: true }));

  await shareSheet.shareFile('/cache/Fox #2.zip', 'application/zip');

  expect(NativeModules.RNShare.open).toHaveBeenCalledWith(
    expect.objectContaining({ urls: ['file:///cache/Fox%20%232.zip'], type: 'application/zip' }),
  );
});

it('resolves when the user closes the sheet', async () => {
  NativeModules.RNShare.open = async () => ({ success: false });

  await expect(shareSheet.shareFile('/cache/a.zip', 'application/zip')).resolves.toBeUndefined();
});
