import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, type ColorName, SPACING, useColors } from '../../theme';
import { Icon, type IconName } from '../shared';
import { CARD_HEIGHT } from './listMetrics';

interface CardContentProps {
  icon: IconName;
  color: ColorName;
  children: ReactNode;
}

/** The inside of an action's card: an icon on the colour of its group, then `children`. */
export function CardContent({ icon, color, children }: CardContentProps) {
  const backgroundColor = useColors()[color];
  return (
    <View style={styles.content}>
      <View style={[styles.icon, { backgroundColor }]}>
        <Icon name={icon} color="onAccent" />
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    minHeight: CARD_HEIGHT - 2 * BORDER_WIDTH,
  },
  icon: { width: 42, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, justifyContent: 'center', paddingLeft: 10, paddingVertical: SPACING.sm },
});
