import type { Size } from '@spritefold/core';
import { type ReactNode, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { LIGHT_COLORS } from '../../theme';
import { Card, Checkerboard } from '../shared';
import { getStageLayout, type StageLayout } from './stageLayout';

interface ImageStageProps {
  imageSize: Size;
  padding: number;
  /** Must give the stage a height. */
  style: StyleProp<ViewStyle>;
  children: (layout: StageLayout) => ReactNode;
}

/** A checkerboard on which `children` lay out an image and its handles. */
export function ImageStage({ imageSize, padding, style, children }: ImageStageProps) {
  const [stageSize, setStageSize] = useState<Size>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setStageSize(layout);
  }

  return (
    <Card aria-busy={!stageSize} style={style}>
      <View style={styles.underlay} />
      <Checkerboard />
      <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
        {stageSize && children(getStageLayout(imageSize, stageSize, padding))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Lightens the dark theme's surface, on which dark outlines would be invisible.
  underlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: LIGHT_COLORS.surface,
    opacity: 0.25,
  },
});
