import { STARTER_SOUNDS, type StarterSound } from '@spritefold/content/starter';
import type { SoundKind } from '@spritefold/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useSoundPreview } from '../../hooks/useSoundPreview';
import { usePlatform } from '../../platform/PlatformContext';
import { showError } from '../../stores/feedbackStore';
import { SCREEN_PADDING, SPACING } from '../../theme';
import { FormScrollView, RowGroup, SegmentedControl, Sheet } from '../shared';
import { SOUND_KIND_OPTIONS } from './soundKinds';
import { StarterSoundRow } from './StarterSoundRow';

interface StarterSoundSheetProps {
  isOpen: boolean;
  initialKind: SoundKind;
  onSelect: (sound: StarterSound) => void;
  onClose: () => void;
}

export function StarterSoundSheet({
  isOpen,
  initialKind,
  onSelect,
  onClose,
}: StarterSoundSheetProps) {
  const { bundledAssets } = usePlatform();
  const preview = useSoundPreview(isOpen);
  const playingName = useStore(preview.store, (state) => state.activeKey);
  const [kind, setKind] = useState(initialKind);

  function playSound({ name, audio }: StarterSound): void {
    preview
      .playTemporaryFile(name, (path) => bundledAssets.copyAsset(audio, path))
      .catch((error: unknown) => showError('That sound can’t be played', error));
  }

  return (
    <Sheet
      isOpen={isOpen}
      layout="list"
      title="Starter library"
      subtitle="Tap a sound to listen. All are free to use and sell."
      onClose={onClose}
    >
      <View style={styles.kinds}>
        <SegmentedControl
          label="Kind"
          options={SOUND_KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      </View>
      <FormScrollView key={kind}>
        <RowGroup>
          {STARTER_SOUNDS.filter((sound) => sound.kind === kind).map((sound) => (
            <StarterSoundRow
              key={sound.name}
              sound={sound}
              isPlaying={sound.name === playingName}
              onPlay={() => playSound(sound)}
              onStop={() => preview.stop()}
              onSelect={() => onSelect(sound)}
            />
          ))}
        </RowGroup>
      </FormScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
});
