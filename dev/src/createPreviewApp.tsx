import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { App } from '@spritefold/client/App';
import { loadAsync as loadFonts } from 'expo-font';
import type { ComponentType } from 'react';

import { allowLongPressDrags } from './allowLongPressDrags';
import { createStandIns } from './standIns';
import { suppressStrayClicks } from './suppressStrayClicks';
import { installTestHooks } from './testHooks';

export async function createPreviewApp(): Promise<ComponentType> {
  // On a phone the icon font is linked into the native build.
  await loadFonts({ MaterialDesignIcons: iconFont });
  allowLongPressDrags();
  suppressStrayClicks();
  const services = await createStandIns();
  await installTestHooks(services);

  return function PreviewApp() {
    return <App services={services} />;
  };
}
