import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, getTint, SPACING } from '../../theme';
import { AppText, Icon, Touchable } from '../shared';
import { CARD_HEIGHT } from './listMetrics';

interface PlaceholderCardProps {
  /** True while actions that are tapped in the palette go here. */
  isInsertionPoint: boolean;
  onPress: () => void;
}

export function PlaceholderCard({ isInsertionPoint, onPress }: PlaceholderCardProps) {
  const styles = useStyles();
  const color = isInsertionPoint ? 'controlActions' : 'textSecondary';
  return (
    <Touchable
      label={isInsertionPoint ? 'Stop adding actions here' : 'Add actions here'}
      onPress={onPress}
      style={[styles.card, isInsertionPoint && styles.activeCard]}
    >
      <Icon name={isInsertionPoint ? 'arrow-right-bottom' : 'plus'} size={18} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {isInsertionPoint ? 'The next action you tap goes here' : 'Add actions here'}
      </AppText>
      {isInsertionPoint && <Icon name="close" size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: CORNER_RADIUS,
  },
  activeCard: {
    borderColor: colors.controlActions,
    backgroundColor: getTint(colors.controlActions),
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
}));
