import { Image, StyleSheet } from 'react-native';

import checkerboardTile from '../../../assets/checkerboard.png';

/** Fills its parent with the pattern that marks transparent pixels. */
export function Checkerboard() {
  return <Image aria-hidden source={checkerboardTile} resizeMode="repeat" style={styles.pattern} />;
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
