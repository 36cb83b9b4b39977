import { useWindowDimensions, View } from 'react-native';

import {
  BORDER_WIDTH,
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TARGET_SIZE,
  SCREEN_PADDING,
  SWATCHES,
} from '../../theme';
import { ColorSwatch } from './ColorSwatch';
import { FormField } from './FormField';
import { ValidatedTextField } from './ValidatedTextField';

const HEX_COLOR_PATTERN = /^#?[0-9a-f]{6}$/i;
const MIN_WIDTH_FOR_EIGHT_COLUMNS = 8 * MIN_TARGET_SIZE + 2 * SCREEN_PADDING;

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
  const columnCount = useWindowDimensions().width < MIN_WIDTH_FOR_EIGHT_COLUMNS ? 6 : 8;
  return (
    <FormField label={label}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {SWATCHES.map(({ name, color }) => (
          <ColorSwatch
            key={name}
            label={name}
            color={color}
            isSelected={color === value.toUpperCase()}
            onPress={() => onChange(color)}
            style={{ width: `${Math.floor(100 / columnCount)}%`, flexGrow: 1 }}
          />
        ))}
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
  currentColor: {
    width: 20,
    height: 20,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS - 2,
  },
}));
