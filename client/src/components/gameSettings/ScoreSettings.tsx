import { type GameSettings, MAX_NUMBER_MAGNITUDE } from '@spritefold/core';

import { FieldRow, NumberField, RowGroup, SwitchRow } from '../shared';

interface ScoreSettingsProps {
  settings: GameSettings;
  onChange: (changes: Partial<GameSettings>, mergeKey?: string) => void;
}

export function ScoreSettings({ settings, onChange }: ScoreSettingsProps) {
  return (
    <RowGroup>
      <FieldRow>
        <NumberField
          label="Start score"
          isInteger
          minimum={-MAX_NUMBER_MAGNITUDE}
          maximum={MAX_NUMBER_MAGNITUDE}
          value={settings.startScore}
          onChange={(startScore, mergeKey) => onChange({ startScore }, mergeKey)}
        />
        <NumberField
          label="Start lives"
          isInteger
          minimum={0}
          maximum={MAX_NUMBER_MAGNITUDE}
          value={settings.startLives}
          onChange={(startLives, mergeKey) => onChange({ startLives }, mergeKey)}
        />
      </FieldRow>
      <SwitchRow
        label="Show the score"
        value={settings.showScore}
        onChange={(showScore) => onChange({ showScore })}
      />
      <SwitchRow
        label="Show the lives"
        value={settings.showLives}
        onChange={(showLives) => onChange({ showLives })}
      />
    </RowGroup>
  );
}
