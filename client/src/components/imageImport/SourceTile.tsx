import {
  BORDER_WIDTH,
  type ColorName,
  CORNER_RADIUS,
  createThemedStyles,
  SPACING,
} from '../../theme';
import { AppText, IconCircle, type IconName, Touchable } from '../shared';

export interface SourceTileProps {
  label: string;
  description: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
}

/** One source of images. In a row that wraps, two tiles share a line. */
export function SourceTile({ label, description, icon, color, onPress }: SourceTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <IconCircle icon={icon} color={color} />
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
  },
  label: { marginTop: SPACING.sm },
}));
