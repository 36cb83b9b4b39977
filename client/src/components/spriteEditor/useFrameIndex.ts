import type { Sprite } from '@spritefold/core';
import { useRef, useState } from 'react';

import { useAnimationFrames } from '../imageStage';

export function isAnimated({ frames, animFps }: Sprite): boolean {
  return frames.length > 1 && animFps > 0;
}

/** Returns the index of the frame to show: the playing one, or else `stillIndex`. */
export function useFrameIndex(sprite: Sprite, isPaused: boolean, stillIndex: number): number {
  const isPlaying = isAnimated(sprite) && !isPaused;
  const positionRef = useRef(0);
  const [playedFrameCount, setPlayedFrameCount] = useState(0);

  useAnimationFrames(isPlaying, (deltaSeconds) => {
    positionRef.current += deltaSeconds * sprite.animFps;
    setPlayedFrameCount(Math.floor(positionRef.current));
  });

  return isPlaying ? playedFrameCount % sprite.frames.length : stillIndex;
}
