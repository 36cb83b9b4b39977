import { addFrames, assertFrameCount, catchValidationError, type FrameRef } from '@spritefold/core';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { PixelSession } from '../../editing/pixels/PixelSession';
import { useSingleTap } from '../../hooks/useSingleTap';
import { showError } from '../../stores/feedbackStore';
import { useApplyEdit, useResource } from '../../stores/useProject';
import { BORDER_WIDTH, createThemedStyles, SCREEN_PADDING, SPACING } from '../../theme';
import { IconButton, ScrollFade } from '../shared';
import { FrameTabs } from './FrameTabs';

const NO_FRAMES: readonly FrameRef[] = [];

interface FrameBarProps {
  session: PixelSession;
}

export function FrameBar({ session }: FrameBarProps) {
  const { spriteDocument } = session;
  const styles = useStyles();
  const applyEdit = useApplyEdit();
  const frames = useResource('sprites', spriteDocument.spriteId)?.frames ?? NO_FRAMES;
  const { frameIndex, frameStatus } = useStore(session.store);
  const handleDuplicatePress = useSingleTap(() => spriteDocument.saveStrokes(duplicateFrame));
  const isBlankFrame = frameIndex >= frames.length;

  function openBlankFrame(): void {
    const frameCount = spriteDocument.getFrames().length;
    const error = catchValidationError(() => assertFrameCount(frameCount + 1));
    if (error) showError('Can’t add another frame', error);
    else void session.selectFrame(frameCount);
  }

  function duplicateFrame(): void {
    const copies = spriteDocument.getFrames().slice(frameIndex, frameIndex + 1);
    const isAdded =
      copies.length > 0 &&
      applyEdit((project) => addFrames(project, spriteDocument.spriteId, copies, frameIndex + 1));
    if (isAdded) void session.selectFrame(frameIndex + 1);
  }

  return (
    <View style={styles.bar}>
      <FrameTabs
        frames={frames}
        selectedIndex={frameIndex}
        onSelect={(index) => session.selectFrame(index)}
      />
      <ScrollFade edge="right" />
      <IconButton
        icon="plus"
        label="New frame"
        isDisabled={isBlankFrame}
        onPress={() => spriteDocument.saveStrokes(openBlankFrame)}
      />
      <IconButton
        icon="content-copy"
        label="Duplicate frame"
        isDisabled={isBlankFrame}
        onPress={handleDuplicatePress}
      />
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        isDisabled={frameStatus === 'tooLarge' || frameStatus === 'unreadable'}
        onPress={() => session.zoomIn()}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SCREEN_PADDING,
    paddingBottom: SPACING.sm,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.border,
  },
}));
