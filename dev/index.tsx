import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { PhoneFrame } from './src/frame/PhoneFrame';

async function startApp(): Promise<void> {
  // Skia reads CanvasKit when its module is evaluated, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  const { createPreviewApp } = await import('./src/createPreviewApp');
  registerRootComponent(await createPreviewApp());
}

// A desktop browser gets a phone-sized frame, which loads this page again inside itself.
const isDesktopWindow = window.parent === window && matchMedia('(pointer: fine)').matches;
if (isDesktopWindow) {
  registerRootComponent(PhoneFrame);
} else {
  void startApp();
}
