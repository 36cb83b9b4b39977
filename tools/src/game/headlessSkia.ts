import { readFileSync } from 'node:fs';

import type * as ReactNativeSkia from '@shopify/react-native-skia';
import * as headless from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import { type SkiaModule, TextPainter } from '@spritefold/client/src/rendering';
import { Font } from '@spritefold/engine';

/** Loads the build of the app's renderer that runs on Node. */
export async function loadHeadlessSkia(): Promise<SkiaModule> {
  await LoadSkiaWeb();
  // The headless build declares its own copies of the entry point's types.
  return { ...headless, ...headless.getSkiaExports() } as unknown as typeof ReactNativeSkia;
}

/** Returns a painter with the app's fonts. Unlike a phone, Node has no fonts to fall back to. */
export function createHeadlessTextPainter(skia: SkiaModule): TextPainter {
  const readFont = (specifier: string) =>
    skia.Skia.Data.fromBytes(readFileSync(require.resolve(specifier)));
  return new TextPainter(skia, {
    [Font.Regular]: readFont('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
    [Font.Bold]: readFont('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
    [Font.Monospace]: readFont('@spritefold/client/generated/JetBrainsMonoNL-Regular.ttf'),
  });
}
