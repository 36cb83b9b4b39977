import { MAX_ANIMATION_FPS } from '@spritefold/core';
import { clampNumber } from '@spritefold/engine';

// Browsers show a frame of 10 ms or less for 100 ms, and GIFs are made to look right in browsers.
const MAX_IGNORED_DURATION_MS = 10;
const DEFAULT_DURATION_MS = 100;
const MIN_FPS = 0.1;

/** Returns the rate, to one decimal, at which equal frames last as long as `durationsMs` in all. */
export function getAnimationFps(durationsMs: readonly number[]): number {
  const totalMs = durationsMs
    .map((durationMs) => (durationMs > MAX_IGNORED_DURATION_MS ? durationMs : DEFAULT_DURATION_MS))
    .reduce((sum, durationMs) => sum + durationMs);
  const fps = Number(((durationsMs.length * 1000) / totalMs).toFixed(1));
  return clampNumber(fps, MIN_FPS, MAX_ANIMATION_FPS);
}
