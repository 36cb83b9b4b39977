import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { Chip } from '../shared';

const MAX_ROW_COUNT = 64;

interface RowChipsProps {
  rowCount: number;
  /** Undefined selects every row. */
  selectedIndex: number | undefined;
  onSelect: (rowIndex: number | undefined) => void;
}

/** A sheet often holds one animation per row. */
export function RowChips({ rowCount, selectedIndex, onSelect }: RowChipsProps) {
  if (rowCount < 2 || rowCount > MAX_ROW_COUNT) return null;
  const rowIndexes = Array.from({ length: rowCount }, (_, index) => index);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Rows to use"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {[undefined, ...rowIndexes].map((rowIndex) => (
        <Chip
          key={rowIndex ?? 'all'}
          selectionRole="radio"
          text={rowIndex === undefined ? 'All rows' : `Row ${rowIndex + 1}`}
          isSelected={rowIndex === selectedIndex}
          onPress={() => onSelect(rowIndex)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
