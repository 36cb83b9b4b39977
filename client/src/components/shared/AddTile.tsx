import { View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface AddTileProps {
  label: string;
  width: number;
  height: number;
  hasCaption?: boolean;
  onPress: () => void;
}

/** The dashed tile that adds an item to a row of pictures. */
export function AddTile({ label, width, height, hasCaption = true, onPress }: AddTileProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.tile}>
      <View style={[styles.outline, { width, height }]}>
        <Icon name="plus" color="textSecondary" />
      </View>
      {hasCaption && (
        <AppText variant="caption" color="textSecondary">
          Add
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center', gap: SPACING.xs },
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: CORNER_RADIUS,
  },
}));
