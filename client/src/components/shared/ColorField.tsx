import { View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, SWATCHES } from '../../theme';
import { FormField } from './FormField';
import { Touchable } from './Touchable';
import { ValidatedTextField } from './ValidatedTextField';

const HEX_COLOR_PATTERN = /^#?[0-9a-f]{6}$/i;

interface ColorFieldProps {
  label: string;
  /** `#RRGGBB`. */
  value: string;
  onChange: (color: string, mergeKey?: string) => void;
}

function validateHexColor(text: string): string | undefined {
  return HEX_COLOR_PATTERN.test(text.trim()) ? undefined : 'Enter six digits or letters A to F.';
}

/** Swatches, and a field for any other colour's code. */
export function ColorField({ label, value, onChange }: ColorFieldProps) {
  const styles = useStyles();
  return (
    <FormField label={label}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {SWATCHES.map(({ name, color }) => {
          const isSelected = color === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              label={name}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              style={[styles.target, isSelected && styles.selectedTarget]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </Touchable>
          );
        })}
      </View>
      <ValidatedTextField
        label={`${label} code`}
        isLabelHidden
        isCode
        value={value}
        validateText={validateHexColor}
        onChange={(text, mergeKey) => onChange(`#${text.trim().slice(-6).toUpperCase()}`, mergeKey)}
        leading={<View style={[styles.currentColor, { backgroundColor: value }]} />}
      />
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    width: '12.5%',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS + 2,
  },
  selectedTarget: { borderColor: colors.accent },
  swatch: {
    flexGrow: 1,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS - 2,
  },
  currentColor: {
    width: 20,
    height: 20,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS - 2,
  },
}));
