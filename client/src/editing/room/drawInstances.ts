import type { Rectangle, RoomInstance, Size } from '@spritefold/core';
import { type Color, type DrawList, FILLED, WHITE } from '@spritefold/engine';

import { getCenter } from '../geometry';
import type { RoomLayout } from './RoomLayout';

const INVISIBLE_INSTANCE_ALPHA = 0.45;

export interface EditorTexture extends Size {
  textureIndex: number;
}

/** What the editor draws with. */
export interface DrawingResources {
  /** Returns undefined until the image has loaded. */
  findTexture(fileUri: string): EditorTexture | undefined;
  surroundColor: Color;
  accentColor: Color;
  markerColor: Color;
}

/** Stands for an instance that has no picture. */
function drawMarker(list: DrawList, box: Rectangle, color: Color): void {
  const { x, y } = getCenter(box);
  const radius = Math.min(box.width, box.height) * 0.42;
  const offset = radius / 2;
  const diamondPoints = [x, y - offset, x + offset, y, x, y + offset, x - offset, y];
  list.drawEllipse(x, y, radius, radius, FILLED, color, 0.85);
  list.drawPolygon(diamondPoints, WHITE, 1);
}

export function drawInstances(
  list: DrawList,
  { appearances }: RoomLayout,
  instances: readonly RoomInstance[],
  resources: DrawingResources,
): void {
  for (const instance of instances) {
    const { fileUri, isVisible, originX, originY } = appearances.getAppearance(instance.objectId);
    const texture = fileUri === undefined ? undefined : resources.findTexture(fileUri);
    const left = instance.x - originX;
    const top = instance.y - originY;
    if (!texture) {
      drawMarker(list, appearances.getBox(instance), resources.markerColor);
    } else if (isVisible) {
      list.drawImage(texture.textureIndex, left, top);
    } else {
      list.drawTransformedImage(
        texture.textureIndex,
        1,
        0,
        0,
        1,
        left,
        top,
        WHITE,
        INVISIBLE_INSTANCE_ALPHA,
      );
    }
  }
}
