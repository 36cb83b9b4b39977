import type { Point, Rectangle, Size } from '@spritefold/core';
import { vec3 } from 'gl-matrix';

import { clampAlpha, convertToColor } from '../drawing/paints';
import { type Color, type DrawList, FILLED, NO_TEXTURE } from '../drawList';
import { VIEW_MARGIN } from './camera/camera';
import { resolveCamera } from './camera/resolveCamera';
import type { Billboard } from './geometry/billboard';
import type { Mesh } from './geometry/meshes';
import { type Box, createShape, type TexelRange, UNTEXTURED_RANGE } from './geometry/shape';
import { Ground } from './Ground';
import { getInstanceBillboard, getInstanceBlock } from './instanceShapes';
import { type DrawnFrame, findGroundPoint, findOwnersAt } from './picking';
import type { Material } from './Primitive';
import { PrimitiveQueue } from './PrimitiveQueue';
import type { Appearance, CameraSetting, SceneInstance, SceneSprite, Texture } from './sceneInputs';
import { createFragmentDrawer } from './shading/createFragmentDrawer';
import type { Fog } from './shading/fog';
import { Lighting } from './shading/Lighting';
import { TransformStack } from './TransformStack';

function getTexelRange(
  texture: Texture | undefined,
  horizontalRepeat: number,
  verticalRepeat: number,
): TexelRange {
  if (!texture) return UNTEXTURED_RANGE;
  return {
    u1: 0,
    v1: 0,
    u2: texture.width * horizontalRepeat,
    v2: texture.height * verticalRepeat,
  };
}

/**
 * The 3D content of one room. Primitives are queued during a frame and drawn by `render`, with the
 * camera, lights and fog that are set by then. A primitive added while lighting or fog is turned
 * off is exempt from it, which is how a game draws a sky.
 */
export class Scene3d {
  readonly queue = new PrimitiveQueue();
  readonly lighting = new Lighting();
  readonly ground: Ground;
  /** Every frame starts with a new one. It does not apply to instances and particles. */
  transforms = new TransformStack();
  isLightingEnabled = true;
  isCullingEnabled = false;
  /** Whether this frame has pushed a transform for the 2D drawing that goes over the scene. */
  hasOverlayTransform = false;
  private cameraSetting: CameraSetting = { kind: 'overview', hasPerspective: true };
  private hiddenInstance: SceneInstance | undefined = undefined;
  private fog: Fog | undefined = undefined;
  private isFogTurnedOff = false;
  private lastFrame: DrawnFrame | undefined = undefined;

  constructor(private readonly room: Size) {
    this.ground = new Ground(room);
  }

  /** The primitives that `addPrimitives` adds stay for the lifetime of the scene. */
  recordPersistent(addPrimitives: () => void): void {
    this.queue.recordPersistent(addPrimitives);
    this.transforms = new TransformStack();
  }

  /** Holds until it is called again. */
  setCamera(setting: CameraSetting): void {
    this.cameraSetting = setting;
    this.hiddenInstance = setting.kind === 'firstPerson' ? setting.instance : undefined;
  }

  /** Affects only the default camera. */
  setOverviewPerspective(hasPerspective: boolean): void {
    if (this.cameraSetting.kind === 'overview')
      this.setCamera({ kind: 'overview', hasPerspective });
  }

  setFog(fog: Fog | undefined): void {
    this.fog = fog;
    this.isFogTurnedOff = !fog;
  }

  addPrimitive(mesh: Mesh, box: Box, appearance: Appearance): void {
    const { texture, color, alpha, owner } = appearance;
    const texels = getTexelRange(texture, appearance.horizontalRepeat, appearance.verticalRepeat);
    this.queue.addShape(
      createShape(mesh, box, texels, this.transforms.current),
      this.createMaterial(
        texture,
        color,
        alpha,
        owner,
        this.isLightingEnabled,
        this.isCullingEnabled,
      ),
    );
  }

  /** The current transform moves a billboard, but does not turn or scale it. */
  addBillboard(billboard: Billboard, { texture, color, alpha, owner }: Appearance): void {
    const position = [billboard.x, billboard.y, billboard.z];
    if (this.transforms.current) vec3.transformMat4(position, position, this.transforms.current);
    const [x, y, z] = position;
    this.queueBillboard({ ...billboard, x, y, z }, texture, color, alpha, owner);
  }

  /** Adds a block if `isSolid`, else a billboard. `texture` is the current frame of `sprite`. */
  addInstance(
    instance: SceneInstance,
    sprite: SceneSprite,
    texture: Texture,
    isSolid: boolean,
  ): void {
    if (instance === this.hiddenInstance) return;
    const color = convertToColor(instance.imageBlend);
    const alpha = clampAlpha(instance.imageAlpha);
    if (!isSolid) {
      const billboard = getInstanceBillboard(instance, sprite, texture);
      this.queueBillboard(billboard, texture, color, alpha, instance);
      return;
    }
    // Its back faces are culled, so that a follow camera that enters a wall sees out of it.
    this.queue.addShape(
      getInstanceBlock(instance, sprite),
      this.createMaterial(texture, color, alpha, instance, this.isLightingEnabled, true),
    );
  }

  /** Adds a square, centred on `x, y, z`, that faces the camera. */
  addParticle(x: number, y: number, z: number, size: number, color: Color, alpha: number): void {
    const billboard = { x, y, z: z - size / 2, width: size, height: size };
    this.queueBillboard(billboard, undefined, color, alpha, undefined);
  }

  /**
   * Draws the scene back to front in view pixels, and empties the queue of the frame. The default
   * camera shows `overviewArea`.
   */
  render(
    list: DrawList,
    viewWidth: number,
    viewHeight: number,
    overviewArea: Rectangle = { x: 0, y: 0, width: this.room.width, height: this.room.height },
  ): void {
    const { fog } = this;
    // In front of a sky of the fog's colour, whatever is beyond the fog's end need not be drawn.
    const maxDepth = fog && !this.queue.hasUnfoggedPrimitives ? fog.end : Infinity;
    const view = { width: viewWidth, height: viewHeight };
    const camera = resolveCamera(this.cameraSetting, { view, overviewArea, maxDepth });
    if (fog) {
      const width = viewWidth + 2 * VIEW_MARGIN;
      const height = viewHeight + 2 * VIEW_MARGIN;
      list.drawRectangle(-VIEW_MARGIN, -VIEW_MARGIN, width, height, 0, FILLED, fog.color, 1);
      list.setFogColor(fog.color);
    }

    const lighting = this.isLightingEnabled ? this.lighting : undefined;
    const { frameIndex } = this.queue.sorter;
    const drawFragment = createFragmentDrawer({ list, camera, lighting, fog, frameIndex });
    // The ground is drawn first, so it never hides a primitive that lies in or below it.
    this.ground.visitFloors(camera, drawFragment);
    // On Hermes, overwriting the previous frame's array is much cheaper than filling a new one.
    const fragments = this.lastFrame?.fragments ?? [];
    let fragmentCount = 0;
    this.queue.flushFrame(camera, (fragment, clipMask) => {
      drawFragment(fragment, clipMask);
      fragments[fragmentCount++] = fragment;
    });
    fragments.length = fragmentCount;
    this.lastFrame = { camera, fragments, frameIndex };
    this.hasOverlayTransform = false;
    this.transforms = new TransformStack();
  }

  /** Returns the nearest of `candidates` that the last frame shows at a point of the view. */
  pickInstance<Candidate extends SceneInstance>(
    candidates: readonly Candidate[],
    viewX: number,
    viewY: number,
  ): Candidate | undefined {
    if (!this.lastFrame || candidates.length === 0) return undefined;
    return findOwnersAt(this.lastFrame, viewX, viewY)
      .map((owner) => candidates.find((candidate) => candidate === owner))
      .find((candidate) => candidate !== undefined);
  }

  /** Returns the point of the ground that the last frame shows at a point of the view. */
  getGroundPoint(viewX: number, viewY: number): Point {
    if (!this.lastFrame) return { x: viewX, y: viewY };
    return findGroundPoint(this.lastFrame.camera, viewX, viewY);
  }

  private queueBillboard(
    billboard: Billboard,
    texture: Texture | undefined,
    color: Color,
    alpha: number,
    owner: SceneInstance | undefined,
  ): void {
    this.queue.addBillboard(
      billboard,
      getTexelRange(texture, 1, 1),
      this.createMaterial(texture, color, alpha, owner, false, false),
    );
  }

  private createMaterial(
    texture: Texture | undefined,
    color: Color,
    alpha: number,
    owner: SceneInstance | undefined,
    isLit: boolean,
    cullsBackFaces: boolean,
  ): Material {
    const isFogged = !this.isFogTurnedOff;
    const textureIndex = texture ? texture.textureIndex : NO_TEXTURE;
    return { textureIndex, color, alpha, isLit, isFogged, cullsBackFaces, owner };
  }
}
