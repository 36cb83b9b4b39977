import type { Primitive } from './Primitive';
import type { SceneInstance, SceneSprite } from './sceneInputs';

type Placement = Pick<
  SceneInstance,
  'x' | 'y' | 'z' | 'imageXScale' | 'imageYScale' | 'imageAngle'
>;

interface CacheEntry extends Placement {
  sprite: SceneSprite;
  primitive: Primitive;
}

/**
 * Remembers the block of each solid instance. Most of a maze never moves, and noticing that here is
 * several times cheaper than deriving each wall's shape and looking it up.
 */
export class InstanceBlockCache {
  private readonly entries = new WeakMap<SceneInstance, CacheEntry>();

  /** Returns the instance's last block, unless its shape may have changed since. */
  findBlock(instance: SceneInstance, sprite: SceneSprite): Primitive | undefined {
    const entry = this.entries.get(instance);
    const isUnchanged =
      entry !== undefined &&
      entry.x === instance.x &&
      entry.y === instance.y &&
      entry.z === instance.z &&
      entry.sprite === sprite &&
      entry.imageXScale === instance.imageXScale &&
      entry.imageYScale === instance.imageYScale &&
      entry.imageAngle === instance.imageAngle;
    return isUnchanged ? entry.primitive : undefined;
  }

  setBlock(instance: SceneInstance, sprite: SceneSprite, primitive: Primitive): void {
    const { x, y, z, imageXScale, imageYScale, imageAngle } = instance;
    this.entries.set(instance, {
      x,
      y,
      z,
      imageXScale,
      imageYScale,
      imageAngle,
      sprite,
      primitive,
    });
  }
}
