import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'onLongPress' | 'onLayout'> {
  text: string;
  /** What a screen reader announces, when `text` alone is ambiguous. */
  label?: string;
  icon?: IconName;
  /** Shows only `icon`. */
  isTextHidden?: boolean;
  trailing?: ReactNode;
  /** When given, the chip has `selectionRole`; otherwise it is a button. */
  isSelected?: boolean;
  selectionRole?: 'tab' | 'radio';
  /** A dashed outline, for a chip that adds something. */
  isDashed?: boolean;
  onPress: () => void;
}

export function Chip({
  text,
  label = text,
  icon,
  isTextHidden,
  trailing,
  isSelected,
  selectionRole = 'tab',
  isDashed,
  onPress,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      label={label}
      aria-selected={selectionRole === 'tab' ? isSelected : undefined}
      aria-checked={selectionRole === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      style={styles.target}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          isDashed ? styles.dashedChip : styles.solidChip,
          isSelected && styles.selectedChip,
        ]}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        {!isTextHidden && (
          <AppText
            variant={isSelected ? 'bodyStrong' : 'body'}
            color={color}
            numberOfLines={1}
            style={styles.text}
          >
            {text}
          </AppText>
        )}
        {trailing}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS,
  },
  solidChip: { borderColor: colors.border, backgroundColor: colors.surface },
  dashedChip: { borderColor: colors.inputBorder, borderStyle: 'dashed' },
  selectedChip: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  text: { maxWidth: 200, fontSize: 14 },
}));
