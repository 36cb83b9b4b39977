import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, useColors } from '../../theme';
import { AppText } from './AppText';

interface BadgeProps {
  text: string;
  color: ColorName;
}

export function Badge({ text, color }: BadgeProps) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      <AppText variant="captionStrong" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, borderRadius: 4 },
  text: { fontSize: 12 },
});
