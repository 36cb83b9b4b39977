import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { createPixelTouchListener } from '../../editing/pixels/createPixelTouchListener';
import { PixelPainter } from '../../editing/pixels/PixelPainter';
import type { PixelSession } from '../../editing/pixels/PixelSession';
import { useColors } from '../../theme';
import { FrameScheduler, TouchCanvas, usePictureView } from '../canvas';

interface PixelCanvasProps {
  session: PixelSession;
}

export function PixelCanvas({ session }: PixelCanvasProps) {
  const colors = useColors();
  const { nativeID, presentPicture } = usePictureView();
  const isLoading = useStore(session.store, (state) => state.frameStatus === 'loading');
  const listener = useMemo(() => createPixelTouchListener(session), [session]);

  useEffect(() => {
    const painter = new PixelPainter(session, colors);
    const scheduler = new FrameScheduler(() => presentPicture(painter.recordPicture()));
    session.onRedrawNeeded = () => scheduler.requestFrame();
    presentPicture(painter.recordPicture());
    return () => {
      session.onRedrawNeeded = undefined;
      scheduler.cancelFrame();
      painter.dispose();
    };
  }, [session, colors, presentPicture]);

  return (
    <TouchCanvas
      label="Drawing canvas"
      nativeID={nativeID}
      isLoading={isLoading}
      listener={listener}
    />
  );
}
