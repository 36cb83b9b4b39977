import type { Point } from '@spritefold/core';
import { View } from 'react-native';

import { BORDER_WIDTH, createThemedStyles } from '../../theme';
import type { StageLayout } from '../imageStage';

interface OriginGuidesProps {
  origin: Point;
  layout: StageLayout;
}

/** Two dashed lines that cross at the origin. */
export function OriginGuides({ origin, layout }: OriginGuidesProps) {
  const styles = useStyles();
  const left = layout.x + origin.x * layout.scale - BORDER_WIDTH / 2;
  const top = layout.y + origin.y * layout.scale - BORDER_WIDTH / 2;
  // iOS dashes only a border on all four sides, so each line clips one side of a box.
  return (
    <>
      <View style={[styles.line, styles.verticalLine, { left }]}>
        <View style={styles.dashedBox} />
      </View>
      <View style={[styles.line, styles.horizontalLine, { top }]}>
        <View style={styles.dashedBox} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  verticalLine: { width: BORDER_WIDTH, height: '100%' },
  horizontalLine: { width: '100%', height: BORDER_WIDTH },
  dashedBox: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: -4,
    bottom: -4,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
}));
