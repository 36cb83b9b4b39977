import { Platform } from 'react-native';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import type { FileSystem } from '../fileSystem';
import type { ImagePicker, PickedFile } from '../pickers';
import { decodeFileUrl } from './fileUrl';

const NO_SELECTION_LIMIT = 0;

/** iOS names each image with a random UUID, so there the images are numbered as they arrive. */
function getDisplayName({ fileName, type = 'image/jpeg' }: Asset, index: number): string {
  if (Platform.OS === 'android' && fileName) {
    return fileName;
  }
  return `picture_${index + 1}.${type.replace('image/', '')}`;
}

export function createImagePicker(fileSystem: FileSystem): ImagePicker {
  return {
    async pickImages({ allowsMultiple, destinationDirectory }) {
      const response = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: allowsMultiple ? NO_SELECTION_LIMIT : 1,
        // Asks iOS to transcode HEIC, which Skia cannot decode.
        assetRepresentationMode: 'compatible',
        // iOS checks photo access, and so reports a refusal, only with this option.
        includeExtra: Platform.OS === 'ios',
      });
      if (response.errorCode === 'permission') {
        return { status: 'permissionDenied' };
      }
      if (response.errorCode) {
        throw new Error(
          `launchImageLibrary failed: ${response.errorMessage ?? response.errorCode}`,
        );
      }
      if (!response.assets) {
        return { status: 'cancelled' };
      }

      const files: PickedFile[] = [];
      for (const [index, asset] of response.assets.entries()) {
        // The library's temporary files have unique ASCII names.
        const temporaryPath = decodeFileUrl(asset.uri);
        const path = destinationDirectory + temporaryPath.slice(temporaryPath.lastIndexOf('/'));
        await fileSystem.moveFile(temporaryPath, path);
        files.push({ path, name: getDisplayName(asset, index) });
      }
      return { status: 'picked', files };
    },
  };
}
