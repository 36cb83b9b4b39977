import { flattenActions, getActionDefinition } from '@spritefold/core';
import { useEffect } from 'react';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  CORNER_RADIUS,
  createThemedStyles,
  getFloatingShadow,
  SCREEN_PADDING,
  SPACING,
  TRANSITION_DURATION_MS,
} from '../../theme';
import { getGroupColor, getIconName } from '../actionAppearance';
import { type ActiveDrag, useDragController } from '../actionDrag';
import { AppText, Badge, Card, Icon } from '../shared';
import { ActionSentence } from './ActionSentence';
import { CardContent } from './CardContent';
import { getCardLeft, getGrabOffset } from './listMetrics';

const NEW_CARD_WIDTH = 200;
const TILT_DEGREES = -1.5;

interface DraggedCardProps {
  drag: ActiveDrag;
  /** The number of blocks around the dragged row. */
  depth: number;
}

/** The card that follows the finger. */
export function DraggedCard({ drag, depth }: DraggedCardProps) {
  const styles = useStyles();
  const { action, isNew, startX } = drag;
  const definition = getActionDefinition(action.type);
  const color = getGroupColor(definition.group);
  const descendantCount = flattenActions([action]).length - 1;
  const grabOffset = getGrabOffset(drag);
  const { pointer } = useDragController();
  const tilt = useSharedValue(0);

  useEffect(() => {
    tilt.set(withTiming(TILT_DEGREES, { duration: TRANSITION_DURATION_MS }));
  }, [tilt]);

  // A row is as wide as the list, so a larger offset would move its text off the screen.
  const maxOffsetX = isNew ? Infinity : SPACING.md;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(pointer.get().x - startX, -maxOffsetX, maxOffsetX) },
      { translateY: pointer.get().y - grabOffset },
      { rotate: `${tilt.get()}deg` },
    ],
  }));
  const bounds = isNew
    ? { left: startX - NEW_CARD_WIDTH / 2, width: NEW_CARD_WIDTH }
    : { left: getCardLeft(depth), right: SCREEN_PADDING };

  return (
    <Animated.View aria-hidden style={[styles.container, bounds, motionStyle]}>
      <Card style={styles.card}>
        <CardContent icon={getIconName(definition)} color={color}>
          {isNew ? (
            <AppText numberOfLines={1}>{definition.label}</AppText>
          ) : (
            <ActionSentence action={action} color={color} />
          )}
        </CardContent>
        {descendantCount > 0 && <Badge text={`+${descendantCount}`} color={color} />}
        <Icon name="drag-vertical" color="textSecondary" />
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    top: 0,
    borderRadius: CORNER_RADIUS,
    boxShadow: getFloatingShadow(colors.shadow),
    pointerEvents: 'none',
  },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
}));
