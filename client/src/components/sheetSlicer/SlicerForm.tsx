import type { Rectangle } from '@spritefold/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SpriteSheet } from '../../services/images/ImageImport';
import { formatCount, formatSize } from '../../text/formatting';
import { CONTROL_HEIGHT, SCREEN_PADDING, SPACING } from '../../theme';
import { Banner, Button, FormScrollView } from '../shared';
import { GridFields } from './GridFields';
import { GridPreview } from './GridPreview';
import { guessGridSettings } from './guessGridSettings';
import { planSlices } from './slicePlan';

interface SlicerFormProps {
  sheet: SpriteSheet;
  onConfirm: (cells: Rectangle[]) => void;
}

export function SlicerForm({ sheet, onConfirm }: SlicerFormProps) {
  const [settings, setSettings] = useState(() => guessGridSettings(sheet.pixels));
  const { cells, usedCells, problem } = useMemo(
    () => planSlices(sheet, settings),
    [sheet, settings],
  );

  return (
    <>
      <GridPreview sheet={sheet} cells={cells} />
      <View style={styles.form}>
        <FormScrollView contentStyle={styles.formContent}>
          <GridFields sheetSize={sheet.pixels} settings={settings} onChange={setSettings} />
        </FormScrollView>
      </View>
      {problem === undefined ? (
        <Button
          label={`Add ${formatCount(usedCells.length, 'frame')} of ${formatSize(usedCells[0])}`}
          onPress={() => onConfirm(usedCells)}
          style={styles.footer}
        />
      ) : (
        <Banner tone="error" message={problem} style={styles.footer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flexShrink: 1, marginTop: SPACING.md },
  formContent: { gap: 0, paddingBottom: 0 },
  footer: { minHeight: CONTROL_HEIGHT, marginHorizontal: SCREEN_PADDING, marginTop: SPACING.xs },
});
