import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, SPACING } from '../../../theme';
import { Touchable } from '../../shared';

interface ToolbarKeyProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

export function ToolbarKey({ label, onPress, children }: ToolbarKeyProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.target}>
      <View style={styles.key}>{children}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { padding: 2 },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
}));
