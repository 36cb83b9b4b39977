import { View } from 'react-native';

import {
  BORDER_WIDTH,
  CORNER_RADIUS,
  createThemedStyles,
  SCREEN_PADDING,
  SPACING,
} from '../../theme';
import { AppText, Button, Icon } from '../shared';

interface ListEmptyStateProps {
  /** Given when the object has no event. */
  onAddEvent?: () => void;
}

/** A drop zone. It is more compact than `EmptyState`, since it shares the screen with the palette. */
export function ListEmptyState({ onAddEvent }: ListEmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.zone}>
      <Icon name="gesture-swipe-up" size={32} color="accent" />
      <AppText variant="heading" role="heading" style={styles.text}>
        {onAddEvent ? 'What should it do?' : 'What happens then?'}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {onAddEvent
          ? 'Drag an action up here to begin, or first choose when it should happen.'
          : 'Drag an action up here, or tap one to add it.'}
      </AppText>
      {onAddEvent && (
        <Button
          label="Choose an event"
          variant="secondary"
          onPress={onAddEvent}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  zone: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginHorizontal: SCREEN_PADDING,
    marginTop: SPACING.xs,
    marginBottom: SPACING.lg,
    padding: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: CORNER_RADIUS,
  },
  text: { maxWidth: 280, textAlign: 'center' },
  button: { marginTop: SPACING.sm },
}));
