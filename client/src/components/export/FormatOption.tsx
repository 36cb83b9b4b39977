import { View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { AppText, Icon, type IconName, Touchable } from '../shared';

const SELECTED_BORDER_WIDTH = 2;

interface FormatOptionProps {
  icon: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  /** Replaces the description, and makes the option unavailable. */
  unavailableReason?: string;
  onSelect: () => void;
}

export function FormatOption({
  icon,
  title,
  description,
  isSelected,
  unavailableReason,
  onSelect,
}: FormatOptionProps) {
  const styles = useStyles();
  const isAvailable = unavailableReason === undefined;
  const titleColor = isAvailable ? 'textPrimary' : 'textSecondary';
  const content = (
    <>
      <Icon name={icon} size={28} color="textSecondary" />
      <View style={styles.labels}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {unavailableReason ?? description}
        </AppText>
      </View>
    </>
  );

  // A disabled control is dimmed, which would make the reason hard to read.
  if (!isAvailable) return <View style={[styles.option, styles.unavailable]}>{content}</View>;

  return (
    <Touchable
      role="radio"
      label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      {content}
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: SPACING.lg - SELECTED_BORDER_WIDTH,
    borderWidth: SELECTED_BORDER_WIDTH,
    borderColor: colors.accent,
  },
  unavailable: { backgroundColor: colors.surfaceVariant },
  labels: { flex: 1 },
}));
