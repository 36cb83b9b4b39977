import type { Point } from '@spritefold/core';

import { sampleSegment } from '../../geometry';
import type { GesturePreview, RoomTool, ToolContext } from './RoomTool';

/** In room pixels. A fast finger reports points far apart, and must not leave gaps. */
const SAMPLE_SPACING = 4;

export interface Stroke {
  /** Reflects each visited point. */
  preview: GesturePreview;
  visitPoint(point: Point): void;
  commitStroke(): void;
}

/** Returns a tool that visits every point under the finger. A tap is a stroke of one point. */
export function createStrokeTool(startStroke: (context: ToolContext) => Stroke): RoomTool {
  return {
    handleTap(context, point) {
      const stroke = startStroke(context);
      stroke.visitPoint(point);
      stroke.commitStroke();
    },
    startDrag(context, start) {
      const stroke = startStroke(context);
      let previousPoint = start;
      return {
        movePointer(point) {
          sampleSegment(previousPoint, point, SAMPLE_SPACING).forEach(stroke.visitPoint);
          previousPoint = point;
          return stroke.preview;
        },
        commitDrag: stroke.commitStroke,
      };
    },
  };
}
