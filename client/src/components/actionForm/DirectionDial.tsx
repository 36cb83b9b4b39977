import type { Point } from '@spritefold/core';
import { normalizeDegrees } from '@spritefold/engine';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { BORDER_WIDTH, type ColorName, createThemedStyles, useColors } from '../../theme';
import { getAdjustableProps, Icon } from '../shared';
import { DialSector } from './DialSector';
import { DIAL_STEP_DEGREES, getDialAngle } from './dialAngles';

const KNOB_SIZE = 30;
const HUB_SIZE = 8;
const TICK_ANGLES = Array.from(
  { length: 360 / DIAL_STEP_DEGREES },
  (_, index) => index * DIAL_STEP_DEGREES,
);

interface DirectionDialProps {
  label: string;
  /** Degrees, counterclockwise from the right. Undefined hides the needle. */
  angle: number | undefined;
  size: number;
  color: ColorName;
  /** Runs during a gesture, and with undefined when it ends. */
  onPreview: (angle: number | undefined) => void;
  /** Runs once per gesture, so that a turn is one undo step. */
  onChange: (angle: number) => void;
}

export function DirectionDial({
  label,
  angle,
  size,
  color,
  onPreview,
  onChange,
}: DirectionDialProps) {
  const styles = useStyles();
  const fill = { backgroundColor: useColors()[color] };
  const radius = size / 2;

  function getAngleAt({ x, y }: Point): number {
    return getDialAngle(x - radius, y - radius);
  }

  function finishGesture(point: Point, isCompleted: boolean): void {
    if (isCompleted) onChange(getAngleAt(point));
    onPreview(undefined);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onUpdate((point) => onPreview(getAngleAt(point)))
      .onEnd(finishGesture),
    Gesture.Tap().runOnJS(true).onEnd(finishGesture),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps((direction) =>
          onChange(normalizeDegrees((angle ?? 0) + direction * DIAL_STEP_DEGREES)),
        )}
        aria-label={label}
        aria-valuetext={angle === undefined ? 'Calculated' : `${angle} degrees`}
        style={[styles.face, { width: size, height: size, borderRadius: radius }]}
      >
        {TICK_ANGLES.map((tickAngle) => (
          <View key={tickAngle} style={[styles.diameter, getRotationStyle(tickAngle)]}>
            <View style={[styles.tick, tickAngle % 45 === 0 && styles.majorTick]} />
          </View>
        ))}
        {angle === undefined ? (
          <Icon name="function-variant" size={32} color={color} />
        ) : (
          <>
            <DialSector angle={normalizeDegrees(angle)} radius={radius * 0.45} color={color} />
            <View style={[styles.diameter, getRotationStyle(angle)]}>
              <View style={[styles.needle, fill, { width: radius - KNOB_SIZE }]} />
              <View style={[styles.knob, fill]}>
                <Icon name="chevron-right" size={24} color="onAccent" />
              </View>
            </View>
            <View style={[styles.hub, fill]} />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

function getRotationStyle(angle: number) {
  return { transform: [{ rotate: `${-angle}deg` }] };
}

const useStyles = createThemedStyles((colors) => ({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  diameter: {
    position: 'absolute',
    left: 2,
    right: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  tick: { width: 5, height: 1, backgroundColor: colors.inputBorder },
  majorTick: { width: 11, height: 2 },
  needle: { height: 3, marginRight: -1 },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: KNOB_SIZE / 2,
  },
  hub: { width: HUB_SIZE, height: HUB_SIZE, borderRadius: HUB_SIZE / 2 },
}));
