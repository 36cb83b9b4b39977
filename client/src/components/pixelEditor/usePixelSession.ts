import { useFocusEffect } from '@react-navigation/native';
import type { Size } from '@spritefold/core';
import { useCallback, useState } from 'react';

import { FrameBitmaps } from '../../editing/pixels/FrameBitmaps';
import { PixelSession } from '../../editing/pixels/PixelSession';
import { SpriteDocument } from '../../editing/pixels/SpriteDocument';
import { useAppServices } from '../../services/AppServicesContext';
import { useProjectFiles } from '../../stores/useProject';

export interface PixelSessionOptions {
  spriteId: string;
  /** The default is the blank frame after the last. */
  initialFrameIndex: number | undefined;
  /** The size of new frames. */
  blankSize: Size;
}

export function usePixelSession({
  spriteId,
  initialFrameIndex,
  blankSize,
}: PixelSessionOptions): PixelSession {
  const { projectStore, imageCodec } = useAppServices();
  const files = useProjectFiles();
  const [session] = useState(() => {
    const bitmaps = new FrameBitmaps(files, imageCodec);
    const spriteDocument = new SpriteDocument(projectStore, bitmaps, spriteId, blankSize);
    return new PixelSession(spriteDocument, initialFrameIndex ?? spriteDocument.getFrames().length);
  });

  // A screen that covered this one may have changed the frames.
  useFocusEffect(
    useCallback(() => {
      const frameCount = session.spriteDocument.getFrames().length;
      void session.selectFrame(Math.min(session.store.getState().frameIndex, frameCount));
    }, [session]),
  );

  return session;
}
