import type { FrameRef, Size } from '@spritefold/core';
import { View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, SPACING } from '../../../theme';
import { MediaPicture } from '../../resources';
import { Checkerboard } from '../../shared';
import { TILE_SIZE } from './stripLayout';

const PICTURE_SIZE = TILE_SIZE - SPACING.md;

export interface FramePictureProps {
  frame: FrameRef;
  spriteSize: Size;
  isSelected: boolean;
}

/** Frames of different sizes keep their proportions and their shared top-left corner. */
export function FramePicture({ frame, spriteSize, isSelected }: FramePictureProps) {
  const styles = useStyles();
  const scale = PICTURE_SIZE / Math.max(spriteSize.width, spriteSize.height);
  const bounds = {
    left: (TILE_SIZE - spriteSize.width * scale) / 2,
    top: (TILE_SIZE - spriteSize.height * scale) / 2,
    width: frame.width * scale,
    height: frame.height * scale,
  };
  return (
    <View style={styles.tile}>
      <Checkerboard />
      <View style={bounds}>
        <MediaPicture fileUri={frame.fileUri} />
      </View>
      <View style={[styles.border, isSelected && styles.selectedBorder]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
  },
  selectedBorder: { borderWidth: 2, borderColor: colors.accent },
}));
