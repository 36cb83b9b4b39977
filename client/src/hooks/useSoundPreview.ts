import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';
import { useAppServices } from '../services/AppServicesContext';
import { SoundPreview } from '../services/sounds/SoundPreview';

/** Returns a preview that stops when the screen or the app is left, or `isEnabled` turns false. */
export function useSoundPreview(isEnabled = true): SoundPreview {
  const { audioDevice } = usePlatform();
  const { temporaryFiles } = useAppServices();
  const [preview] = useState(() => new SoundPreview(audioDevice, temporaryFiles));

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      const subscription = AppState.addEventListener('change', () => preview.stop());
      return () => {
        subscription.remove();
        preview.stop();
      };
    }, [preview, isEnabled]),
  );

  return preview;
}
