import { View } from 'react-native';

import { CORNER_RADIUS, createThemedStyles } from '../../../theme';
import { AppText, Icon, type IconName, Touchable } from '../../shared';

export interface FrameCommand {
  text: string;
  /** What a screen reader announces. */
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

interface FrameToolbarProps {
  commands: readonly FrameCommand[];
}

export function FrameToolbar({ commands }: FrameToolbarProps) {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label="Selected frame" style={styles.toolbar}>
      {commands.map(({ text, label, icon, isDisabled, onPress }) => (
        <Touchable
          key={label}
          label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.button}
        >
          <Icon name={icon} size={20} />
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
            {text}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    paddingVertical: 2,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  button: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  text: { fontSize: 12 },
}));
