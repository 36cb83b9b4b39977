import { registerAsset } from '@react-native/assets-registry/registry';
import { Platform } from 'expo-modules-core';
import resolveAssetSource from 'react-native/Libraries/Image/resolveAssetSource';

import { createBundledAssets } from '../bundledAssets';

jest.mock('expo-asset', () => {
  // Behaves as AssetModule.kt and AssetModule.swift do.
  const downloadAsync = async (uri, hash, type) =>
    uri.startsWith('file:') ? uri : `file:///cache/ExponentAsset-${hash}.${type}`;
  // jest-expo also provides the modules of Expo Go and expo-updates, which a bare app lacks.
  Object.assign(jest.requireMock('expo-modules-core'), {
    requireNativeModule: (name) => (name === 'ExpoAsset' ? { downloadAsync } : null),
    requireOptionalNativeModule: (name) => (name === 'ExponentConstants' ? {} : null),
  });
  return jest.requireActual('expo-asset');
});
jest.unmock('@react-native/assets-registry/registry');

const imageModule = registerAsset({
  name: 'fox',
  type: 'png',
  hash: 'abc',
  width: 16,
  height: 16,
  scales: [1],
});
const fileSystem = { copyFile: jest.fn() };
const bundledAssets = createBundledAssets(fileSystem);

let assetUri;
resolveAssetSource.setCustomSourceTransformer((resolver) => resolver.fromSource(assetUri));

afterEach(() => jest.restoreAllMocks());

it('extracts an image from the resources of an Android release build', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  assetUri = 'content_starter_fox';

  await bundledAssets.copyAsset(imageModule, '/media/a.png');

  expect(fileSystem.copyFile).toHaveBeenLastCalledWith(
    '/cache/ExponentAsset-abc.png',
    '/media/a.png',
  );
});

it('copies a file from the bundle of an iOS release build', async () => {
  assetUri = 'file:///My%20Apps/Spritefold.app/assets/fox.png';

  await bundledAssets.copyAsset(imageModule, '/media/a.png');

  expect(fileSystem.copyFile).toHaveBeenLastCalledWith(
    '/My Apps/Spritefold.app/assets/fox.png',
    '/media/a.png',
  );
});
