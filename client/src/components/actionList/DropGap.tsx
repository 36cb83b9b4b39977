import { type Action, getActionDefinition } from '@spritefold/core';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CORNER_RADIUS, createThemedStyles, getTint, SCREEN_PADDING, useColors } from '../../theme';
import { getGroupColor } from '../actionAppearance';
import { useDragController } from '../actionDrag';
import { CARD_HEIGHT, getCardLeft, ROW_SPACING } from './listMetrics';

interface DropGapProps {
  action: Action;
}

/** Outlines where the dragged `action` will land. */
export function DropGap({ action }: DropGapProps) {
  const styles = useStyles();
  const color = useColors()[getGroupColor(getActionDefinition(action.type).group)];
  const { slot } = useDragController();

  const positionStyle = useAnimatedStyle(() => {
    const gap = slot.get();
    return {
      opacity: gap ? 1 : 0,
      zIndex: gap?.coversRow ? 1 : 0,
      left: getCardLeft(gap?.depth ?? 0),
      transform: [{ translateY: gap?.top ?? 0 }],
    };
  });

  return (
    <Animated.View testID="drop-gap" style={[styles.gap, positionStyle]}>
      <View style={[styles.outline, { borderColor: color, backgroundColor: getTint(color) }]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gap: {
    position: 'absolute',
    top: ROW_SPACING / 2,
    right: SCREEN_PADDING,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  outline: {
    height: CARD_HEIGHT,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADIUS,
  },
}));
