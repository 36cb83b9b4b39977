import type { SkData, SkImage } from '@shopify/react-native-skia';

import type { FileSystem } from '../platform/fileSystem';
import type { SkiaModule } from './SkiaModule';

/** The bytes do not pass through JavaScript. The caller disposes of the result. */
export async function loadFileData(
  { Skia }: SkiaModule,
  fileSystem: Pick<FileSystem, 'hasEntry' | 'getFileUrl'>,
  path: string,
): Promise<SkData> {
  // On a phone, `fromURI` never settles for a missing file.
  if (!(await fileSystem.hasEntry(path))) throw new Error(`${path} does not exist`);
  return Skia.Data.fromURI(await fileSystem.getFileUrl(path));
}

/** Returns the first frame with premultiplied alpha; null unless all of its pixels decode. */
export function decodeFirstFrame({ Skia }: SkiaModule, data: SkData): SkImage | null {
  const animation = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
  if (!animation) return null;
  const frame = animation.getCurrentFrame();
  animation.dispose();
  return frame;
}

/**
 * Returns an image with premultiplied alpha, without which filtering darkens transparent edges;
 * null if `data` is not an image. A phone decodes only the header until the image is drawn.
 */
export function decodeImage(skia: SkiaModule, data: SkData): SkImage | null {
  const image = skia.Skia.Image.MakeImageFromEncoded(data);
  if (image?.getImageInfo().alphaType !== skia.AlphaType.Unpremul) return image;
  // CanvasKit, on which `npm run game` draws, premultiplies only the frames of animations.
  image.dispose();
  return decodeFirstFrame(skia, data);
}
