import type { Project, Size } from '../model';
import { listImageUris } from '../references';
import { assertImageSize } from '../validation';
import { checkPackageContent, PackageError } from './PackageError';
import { trackProgress, type TransferOptions } from './transfer';

export interface MediaInspector {
  /** Resolves to undefined if the file is not an image that can be decoded. */
  measureImage(fileUri: string): Promise<Size | undefined>;
  isSoundPlayable(fileUri: string): Promise<boolean>;
}

/**
 * Rejects with a `PackageError` unless every media file of `project` decodes, and every frame has
 * the size that the project declares.
 */
export async function verifyPackageMedia(
  project: Project,
  inspector: MediaInspector,
  options: TransferOptions = {},
): Promise<void> {
  const imageUris = listImageUris(project);
  const countFiles = trackProgress(imageUris.length + project.sounds.length, options);

  const imageSizes = new Map<string, Size>();
  for (const fileUri of imageUris) {
    const size = await inspector.measureImage(fileUri);
    if (!size) throw new PackageError('invalidMedia', `"${fileUri}" does not decode`, { fileUri });
    checkPackageContent(() => assertImageSize(size));
    imageSizes.set(fileUri, size);
    countFiles(1);
  }

  for (const { fileUri, width, height } of project.sprites.flatMap((sprite) => sprite.frames)) {
    const size = imageSizes.get(fileUri);
    if (size?.width !== width || size.height !== height) {
      const message = `"${fileUri}" is ${size?.width}×${size?.height}, not ${width}×${height}`;
      throw new PackageError('mismatchedImageSize', message, { fileUri });
    }
  }

  for (const { fileUri } of project.sounds) {
    if (!(await inspector.isSoundPlayable(fileUri))) {
      throw new PackageError('invalidMedia', `"${fileUri}" does not decode`, { fileUri });
    }
    countFiles(1);
  }
}
