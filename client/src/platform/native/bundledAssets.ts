import { Asset } from 'expo-asset';

import type { BundledAssets, FileSystem } from '../fileSystem';
import { decodeFileUrl } from './fileUrl';

export function createBundledAssets(fileSystem: FileSystem): BundledAssets {
  return {
    async copyAsset(assetModule, destinationPath) {
      // In an Android release build, fromModule marks an image as downloaded and gives it a
      // resource name as localUri. A new Asset extracts that resource to a file.
      const { name, type, hash, uri } = Asset.fromModule(assetModule);
      const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
      await fileSystem.copyFile(decodeFileUrl(localUri), destinationPath);
    },
  };
}
