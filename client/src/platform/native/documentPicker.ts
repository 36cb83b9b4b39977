import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { FileSystem } from '../fileSystem';
import type { DocumentPicker, DocumentPickOptions } from '../pickers';
import { decodeFileUrl } from './fileUrl';

const FILE_TYPES: Record<DocumentPickOptions['kind'], string> = {
  audio: types.audio,
  // Mail and chat apps store zip files under various MIME types, so import checks the content.
  package: types.allFiles,
};

async function showPicker(type: string): Promise<DocumentPickerResponse | undefined> {
  try {
    const [pickedDocument] = await pick({ type });
    return pickedDocument;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
}

/** Keeps the extension of `name`, from which iOS chooses an audio decoder. */
function getAsciiFileName(name: string): string {
  const extension = /\.[a-z0-9]+$/i.exec(name)?.[0] ?? '';
  return `document${extension}`;
}

export function createDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  return {
    async pickDocument({ kind, destinationDirectory }) {
      const pickedDocument = await showPicker(FILE_TYPES[kind]);
      if (!pickedDocument) {
        return undefined;
      }
      const name = pickedDocument.name ?? 'document';
      const fileName = getAsciiFileName(name);
      const path = `${destinationDirectory}/${fileName}`;

      const [copy] = await keepLocalCopy({
        files: [{ uri: pickedDocument.uri, fileName }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error' && pickedDocument.size === 0) {
        // Android cannot copy an empty file, which the caller must still be able to report as empty.
        await fileSystem.writeFile(path, new Uint8Array());
        return { path, name };
      }
      if (copy.status === 'error') {
        throw new Error(`keepLocalCopy failed for ${name}: ${copy.copyError}`);
      }
      const copyPath = decodeFileUrl(copy.localUri);
      const copyDirectory = copyPath.slice(0, copyPath.lastIndexOf('/'));
      try {
        await fileSystem.moveFile(copyPath, path);
      } finally {
        // keepLocalCopy creates a directory for each call.
        await fileSystem.removeEntry(copyDirectory);
      }
      return { path, name };
    },
  };
}
