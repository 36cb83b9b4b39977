import type { FrameRef } from '@spritefold/core';

/**
 * Returns the index at which to show a change from `previousFrames` to `frames`; undefined if they
 * are equal. It is `frames.length` when the last frame's first stroke was undone.
 */
export function findChangedFrameIndex(
  previousFrames: readonly FrameRef[],
  frames: readonly FrameRef[],
): number | undefined {
  for (let index = 0; index <= frames.length; index++) {
    const previousUri = previousFrames.at(index)?.fileUri;
    if (previousUri === frames.at(index)?.fileUri) continue;
    const isRemovedDuplicate =
      frames.length < previousFrames.length &&
      index > 0 &&
      previousUri === frames[index - 1].fileUri;
    return isRemovedDuplicate ? index - 1 : index;
  }
  return undefined;
}
