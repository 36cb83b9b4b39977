import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useSoundPreview } from '../../hooks/useSoundPreview';
import { usePlatform } from '../../platform/PlatformContext';
import {
  type EffectPreset,
  type SynthesizedEffect,
  synthesizeEffect,
} from '../../services/sounds/synthesizeEffect';
import { showError } from '../../stores/feedbackStore';
import { SPACING } from '../../theme';
import { AppText, Button, IconButton, Sheet } from '../shared';
import { EffectWaveform } from './EffectWaveform';
import { PresetGrid } from './PresetGrid';

interface EffectSheetProps {
  isOpen: boolean;
  onSelect: (effect: SynthesizedEffect) => void;
  onClose: () => void;
}

export function EffectSheet({ isOpen, onSelect, onClose }: EffectSheetProps) {
  const { fileSystem } = usePlatform();
  const preview = useSoundPreview(isOpen);
  const isPlaying = useStore(preview.store, (state) => state.activeKey !== undefined);
  const [variations, setVariations] = useState<readonly SynthesizedEffect[]>([]);
  const [effect, setEffect] = useState<SynthesizedEffect>();
  const index = effect ? variations.indexOf(effect) : -1;

  function playVariation(variation: SynthesizedEffect): void {
    setEffect(variation);
    preview
      .playTemporaryFile(variation.preset, (path) => fileSystem.writeFile(path, variation.bytes))
      .catch((error: unknown) => showError('That sound can’t be played', error));
  }

  function addVariation(preset: EffectPreset): void {
    const variation = synthesizeEffect(preset);
    setVariations((earlierVariations) => [...earlierVariations, variation]);
    playVariation(variation);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Make an effect"
      subtitle="Every tap makes a new variation."
      onClose={onClose}
      footer={
        <Button
          label="Use this sound"
          isDisabled={!effect}
          onPress={() => effect && onSelect(effect)}
        />
      }
    >
      <PresetGrid currentPreset={effect?.preset} onPress={addVariation} />
      <View style={styles.result}>
        <EffectWaveform
          effect={effect}
          isPlaying={isPlaying}
          onPress={() => playVariation(variations[index])}
        />
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-left"
            label="Previous variation"
            variant="secondary"
            isDisabled={index <= 0}
            onPress={() => playVariation(variations[index - 1])}
          />
          <AppText color="textSecondary">
            {effect ? `Variation ${index + 1} of ${variations.length}` : 'No variations yet'}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next variation"
            variant="secondary"
            isDisabled={index === variations.length - 1}
            onPress={() => playVariation(variations[index + 1])}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
