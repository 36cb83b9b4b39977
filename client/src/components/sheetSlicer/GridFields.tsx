import { MAX_IMAGE_SIZE, type Size } from '@spritefold/core';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { NumberField, SegmentedControl, type SegmentOption, SwitchRow } from '../shared';
import { RowChips } from './RowChips';
import { convertUnit, getSheetGrid, type GridSettings, type GridUnit } from './sheetGrid';

const UNIT_OPTIONS: SegmentOption<GridUnit>[] = [
  { value: 'count', label: 'Columns and rows' },
  { value: 'pixels', label: 'Cell size' },
];

interface FieldDefinition {
  key: 'horizontal' | 'vertical' | 'margin' | 'spacing';
  label: string;
  minimum: number;
}

function listFields(unit: GridUnit): FieldDefinition[] {
  return [
    { key: 'horizontal', label: unit === 'count' ? 'Columns' : 'Width', minimum: 1 },
    { key: 'vertical', label: unit === 'count' ? 'Rows' : 'Height', minimum: 1 },
    { key: 'margin', label: 'Margin', minimum: 0 },
    { key: 'spacing', label: 'Spacing', minimum: 0 },
  ];
}

interface GridFieldsProps {
  sheetSize: Size;
  settings: GridSettings;
  onChange: (settings: GridSettings) => void;
}

export function GridFields({ sheetSize, settings, onChange }: GridFieldsProps) {
  const rowCount = getSheetGrid(sheetSize, settings).rows.cellCount;
  return (
    <>
      <SegmentedControl
        label="Describe the grid by"
        options={UNIT_OPTIONS}
        value={settings.unit}
        onChange={(unit) => onChange(convertUnit(sheetSize, settings, unit))}
      />
      <View style={styles.fields}>
        {listFields(settings.unit).map(({ key, label, minimum }) => (
          <NumberField
            key={label}
            label={label}
            isLabelHidden
            leading={label}
            textAlign="right"
            isInteger
            minimum={minimum}
            maximum={MAX_IMAGE_SIZE}
            value={settings[key]}
            onChange={(value) => onChange({ ...settings, [key]: value, rowIndex: undefined })}
            style={styles.field}
          />
        ))}
      </View>
      <RowChips
        rowCount={rowCount}
        selectedIndex={settings.rowIndex}
        onSelect={(rowIndex) => onChange({ ...settings, rowIndex })}
      />
      <SwitchRow
        isFlush
        label="Skip empty cells"
        value={settings.skipsEmptyCells}
        onChange={(skipsEmptyCells) => onChange({ ...settings, skipsEmptyCells })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginVertical: SPACING.sm },
  field: { flexGrow: 1, flexBasis: '40%' },
});
