import type { GameSettings } from '@spritefold/core';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { NumberField, RowGroup, SwitchRow } from '../shared';

interface ScoreSettingsProps {
  settings: GameSettings;
  onChange: (changes: Partial<GameSettings>, mergeKey?: string) => void;
}

export function ScoreSettings({ settings, onChange }: ScoreSettingsProps) {
  return (
    <RowGroup>
      <View style={styles.fields}>
        <NumberField
          label="Start score"
          isInteger
          value={settings.startScore}
          onChange={(startScore, mergeKey) => onChange({ startScore }, mergeKey)}
          style={styles.field}
        />
        <NumberField
          label="Start lives"
          isInteger
          minimum={0}
          value={settings.startLives}
          onChange={(startLives, mergeKey) => onChange({ startLives }, mergeKey)}
          style={styles.field}
        />
      </View>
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

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  field: { flex: 1 },
});
