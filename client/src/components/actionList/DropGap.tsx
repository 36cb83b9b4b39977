import { type Action, getActionDefinition, MAX_ACTION_NESTING_DEPTH } from '@spritefold/core';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CORNER_RADIUS, getTint, SCREEN_PADDING, useColors } from '../../theme';
import { getGroupColor } from '../actionAppearance';
import { useDragController } from '../actionDrag';
import { GuideLines } from './GuideLines';
import { CARD_HEIGHT, getCardLeft, ROW_SPACING } from './listMetrics';

interface DropGapProps {
  action: Action;
}

/** Outlines the slot at which the dragged `action` would be dropped. */
export function DropGap({ action }: DropGapProps) {
  const color = useColors()[getGroupColor(getActionDefinition(action.type).group)];
  const { slot } = useDragController();

  const positionStyle = useAnimatedStyle(() => {
    const gap = slot.get();
    return {
      opacity: gap ? 1 : 0,
      transform: [{ translateY: gap?.top ?? 0 }],
    };
  });
  const indentStyle = useAnimatedStyle(() => ({ width: getCardLeft(slot.get()?.depth ?? 0) }));

  return (
    <Animated.View testID="drop-gap" style={[styles.gap, positionStyle]}>
      <Animated.View style={[styles.indent, indentStyle]}>
        <GuideLines depth={MAX_ACTION_NESTING_DEPTH} />
      </Animated.View>
      <View style={[styles.outline, { borderColor: color, backgroundColor: getTint(color) }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  gap: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: SCREEN_PADDING,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  indent: { overflow: 'hidden' },
  outline: {
    flex: 1,
    height: CARD_HEIGHT,
    marginVertical: ROW_SPACING / 2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADIUS,
  },
});
