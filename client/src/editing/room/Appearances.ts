import {
  getSpriteSize,
  type Project,
  type Rectangle,
  type RoomInstance,
  type Size,
} from '@spritefold/core';

/** An object with no sprite is shown as a marker of this size. */
const MARKER_SHAPE = { width: 32, height: 32, originX: 16, originY: 16 };

/** How the instances of one object look in the editor. */
export interface Appearance extends Size {
  fileUri?: string;
  originX: number;
  originY: number;
  depth: number;
  isVisible: boolean;
}

export class Appearances {
  private readonly appearancesByObjectId = new Map<string, Appearance>();

  constructor({ objects, sprites }: Project) {
    const spritesById = new Map(sprites.map((sprite) => [sprite.id, sprite]));
    for (const { id, spriteId = '', depth, visible } of objects) {
      const sprite = spritesById.get(spriteId);
      const fileUri = sprite?.frames.at(0)?.fileUri;
      const shape =
        sprite && fileUri
          ? { ...getSpriteSize(sprite), originX: sprite.originX, originY: sprite.originY }
          : MARKER_SHAPE;
      this.appearancesByObjectId.set(id, { ...shape, fileUri, depth, isVisible: visible });
    }
  }

  getAppearance(objectId: string): Appearance {
    const appearance = this.appearancesByObjectId.get(objectId);
    if (!appearance) throw new RangeError(`objectId ${objectId} is not in the project`);
    return appearance;
  }

  getBox({ objectId, x, y }: Omit<RoomInstance, 'id'>): Rectangle {
    const { width, height, originX, originY } = this.getAppearance(objectId);
    return { x: x - originX, y: y - originY, width, height };
  }
}
