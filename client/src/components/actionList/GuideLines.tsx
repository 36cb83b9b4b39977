import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { getCardLeft } from './listMetrics';

const LINE_WIDTH = 3;

interface GuideLinesProps {
  depth: number;
}

/** One vertical line for each of `depth` enclosing blocks, as tall as the parent view. */
export function GuideLines({ depth }: GuideLinesProps) {
  const styles = useStyles();
  return Array.from({ length: depth }, (_, level) => {
    const left = (getCardLeft(level) + getCardLeft(level + 1) - LINE_WIDTH) / 2;
    return <View key={level} style={[styles.line, { left }]} />;
  });
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    backgroundColor: colors.controlActions,
  },
}));
