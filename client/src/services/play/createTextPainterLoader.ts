import * as skia from '@shopify/react-native-skia';
import { Font } from '@spritefold/engine';

import type { PlatformServices } from '../../platform';
import { createMediaDataLoader, TextPainter } from '../../rendering';
import { FONT_ASSETS } from '../../theme/fonts';
import { FONT_FAMILIES } from '../../theme/typography';
import type { TemporaryFiles } from '../files/TemporaryFiles';

/** Returns a function that loads the fonts of games on its first successful call. */
export function createTextPainterLoader(
  { bundledAssets, fileSystem }: PlatformServices,
  temporaryFiles: TemporaryFiles,
): () => Promise<TextPainter> {
  async function createTextPainter(directory: string): Promise<TextPainter> {
    const loadData = createMediaDataLoader(skia, fileSystem, directory);
    const loadFont = async (family: keyof typeof FONT_ASSETS) => {
      await bundledAssets.copyAsset(FONT_ASSETS[family], `${directory}/${family}.ttf`);
      return loadData(`${family}.ttf`);
    };
    return new TextPainter(skia, {
      [Font.Regular]: await loadFont(FONT_FAMILIES.sans),
      [Font.Bold]: await loadFont(FONT_FAMILIES.sansSemibold),
      [Font.Monospace]: await loadFont(FONT_FAMILIES.monospace),
    });
  }

  let textPainter: TextPainter | undefined;
  return async () => (textPainter ??= await temporaryFiles.runWithDirectory(createTextPainter));
}
