import { View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader; it is not displayed. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.content, isSelected && styles.selectedContent]}>
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={color}
                numberOfLines={1}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flex: 1, padding: 3 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: CORNER_RADIUS - 2,
  },
  selectedContent: {
    backgroundColor: colors.surface,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  label: { flexShrink: 1, fontSize: 14 },
}));
