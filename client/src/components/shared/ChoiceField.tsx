import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Chip } from './Chip';
import { FormField } from './FormField';
import { SegmentedControl, type SegmentOption } from './SegmentedControl';

/** How many characters fit across the equal segments of a small phone. */
const MAX_SEGMENTED_LENGTH = 28;
const MAX_SEGMENT_COUNT = 3;

interface ChoiceFieldProps<Value> {
  label: string;
  hint?: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among `options`: segments if they fit on a line, and else chips that wrap. */
export function ChoiceField<Value>({ hint, ...controlProps }: ChoiceFieldProps<Value>) {
  const { label, options, value, onChange } = controlProps;
  const fitsSegments =
    options.length <= MAX_SEGMENT_COUNT &&
    options.every((option) => option.label.length * options.length <= MAX_SEGMENTED_LENGTH);

  return (
    <FormField label={label} hint={hint}>
      {fitsSegments ? (
        <SegmentedControl {...controlProps} />
      ) : (
        <View role="radiogroup" aria-label={label} style={styles.chips}>
          {options.map((option) => (
            <Chip
              key={option.label}
              selectionRole="radio"
              text={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
