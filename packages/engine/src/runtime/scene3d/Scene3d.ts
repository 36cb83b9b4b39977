import type { Color, DrawTarget } from '../drawList';
import type { CameraSetting, SceneInstance, SceneRoom, SceneSprite, Texture } from './sceneInputs';

/** The 3D content of one room. Primitives are queued during a frame and drawn by `render`. */
export declare class Scene3d {
  constructor(room: SceneRoom);
  /** The primitives that `addPrimitives` adds stay for the lifetime of the scene. */
  recordPersistent(addPrimitives: () => void): void;
  /** Holds until it is called again. */
  setCamera(setting: CameraSetting): void;
  /** Adds a block if `isSolid`, else a billboard. `texture` is the current frame of `sprite`. */
  addInstance(
    instance: SceneInstance,
    sprite: SceneSprite,
    texture: Texture,
    isSolid: boolean,
  ): void;
  /** Adds a square, centred on `x, y, z`, that faces the camera. */
  addParticle(x: number, y: number, z: number, size: number, color: Color, alpha: number): void;
  /** Draws the scene back to front in view pixels, and empties the queue of the frame. */
  render(target: DrawTarget, viewWidth: number, viewHeight: number): void;
}
