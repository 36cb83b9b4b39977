import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  color: ColorName;
  size?: number;
}

export function IconCircle({ icon, color, size = 44 }: IconCircleProps) {
  const backgroundColor = getTint(useColors()[color]);
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
