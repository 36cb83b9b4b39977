import type { Sound } from '@spritefold/core';

import { formatPercentage } from '../../text/formatting';
import { UsedByRow } from '../resources';
import { FormField, RowGroup, SegmentedControl, SliderRow, SwitchRow } from '../shared';
import { SOUND_KIND_OPTIONS } from '../soundImport';

interface SoundSettingsProps {
  sound: Sound;
  onChange: (changes: Partial<Sound>) => void;
  /** Runs while the slider is dragged, and with undefined afterwards. */
  onPreviewVolume: (volume: number | undefined) => void;
}

export function SoundSettings({ sound, onChange, onPreviewVolume }: SoundSettingsProps) {
  return (
    <>
      <FormField hint="One music track plays at a time. Effects can overlap.">
        <SegmentedControl
          label="Kind"
          options={SOUND_KIND_OPTIONS}
          value={sound.kind}
          onChange={(kind) => onChange({ kind })}
        />
      </FormField>
      <RowGroup>
        <SliderRow
          label="Volume"
          value={sound.volume}
          minimum={0}
          maximum={1}
          step={0.05}
          formatValue={formatPercentage}
          onPreview={onPreviewVolume}
          onChange={(volume) => onChange({ volume })}
        />
        <SwitchRow label="Loop" value={sound.loop} onChange={(loop) => onChange({ loop })} />
        <UsedByRow resource={sound} />
      </RowGroup>
    </>
  );
}
