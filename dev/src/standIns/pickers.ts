import type { DocumentPicker, ImagePicker, PickedFile } from '@spritefold/client/src/platform';

import { getHostWindow } from '../previewWindow';
import { writeBlob } from './fileSystem';

const ACCEPTED_TYPES = { audio: 'audio/*', package: '' };

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

function storeFiles(files: File[], directory: string): Promise<PickedFile[]> {
  return Promise.all(
    files.map(async (file, index) => {
      const extension = /\.\w+$/.exec(file.name)?.[0] ?? '';
      const path = `${directory}/picked${index}${extension}`;
      await writeBlob(path, file);
      return { path, name: file.name };
    }),
  );
}

export const imagePicker: ImagePicker = {
  async pickImages({ allowsMultiple, destinationDirectory }) {
    if (getHostWindow().isPhotoAccessDenied) return { status: 'permissionDenied' };
    const files = await chooseFiles('image/*', allowsMultiple);
    if (files.length === 0) return { status: 'cancelled' };
    return { status: 'picked', files: await storeFiles(files, destinationDirectory) };
  },
};

export const documentPicker: DocumentPicker = {
  async pickDocument({ kind, destinationDirectory }) {
    const files = await chooseFiles(ACCEPTED_TYPES[kind], false);
    return (await storeFiles(files, destinationDirectory)).at(0);
  },
};
