import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, useColors } from '../../theme';

interface DialSectorProps {
  /** From 0 to 360, counterclockwise from the right. */
  angle: number;
  radius: number;
  color: ColorName;
}

/** Each half of the circle clips a semicircle that rotates into it by its share of `angle`. */
export function DialSector({ angle, radius, color }: DialSectorProps) {
  const circleSize = { width: 2 * radius, height: 2 * radius };
  const lowerSemicircle = {
    height: radius,
    marginTop: radius,
    borderBottomLeftRadius: radius,
    borderBottomRightRadius: radius,
    backgroundColor: getTint(useColors()[color]),
  };

  return [0, 180]
    .filter((startAngle) => angle > startAngle)
    .map((startAngle) => {
      const sweepAngle = Math.min(angle - startAngle, 180);
      return (
        <View
          key={startAngle}
          style={[styles.circle, circleSize, { transform: [{ rotate: `${startAngle}deg` }] }]}
        >
          <View style={styles.upperHalf}>
            <View style={[circleSize, { transform: [{ rotate: `${-sweepAngle}deg` }] }]}>
              <View style={lowerSemicircle} />
            </View>
          </View>
        </View>
      );
    });
}

const styles = StyleSheet.create({
  circle: { position: 'absolute' },
  upperHalf: { height: '50%', overflow: 'hidden' },
});
