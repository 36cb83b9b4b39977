import type { DrawOrder } from '../drawing/DrawOrder';
import { type Color, WHITE } from '../drawList';
import type { FrameDefinition, PlacementDefinition, SpriteDefinition } from '../GameDefinition';
import { getCosine, getDirection, getSine, normalizeDegrees } from '../geometry/angles';
import { Box } from '../geometry/Box';
import { NO_RESOURCE } from '../handles';
import type { CachedBlock } from '../scene3d/sceneInputs';
import type { VariableTable } from '../script/values';
import { Animation } from '../timing/Animation';
import { InstanceTimers } from '../timing/InstanceTimers';
import type { InstanceGroup } from './InstanceGroup';
import type { ObjectType } from './ObjectType';

export function compareCreationOrder(left: Instance, right: Instance): number {
  return left.id - right.id;
}

/** `Math.hypot` is only the fallback for an overflow, since its last digit varies by engine. */
function getFiniteLength(x: number, y: number): number {
  const length = Math.sqrt(x * x + y * y);
  return length < Infinity ? length : Math.min(Math.hypot(x, y), Number.MAX_VALUE);
}

/**
 * One instance of an object in the current room.
 *
 * The engine does no work for an instance until it is told of a change. After writing `x`, `y`, a
 * speed or `gravity` directly, call `markChanged`; the `set…` methods do so themselves. Every field
 * is initialized here, so that all instances have one shape.
 */
export class Instance {
  // What most phases of a tick read comes first, so that it shares cache lines.
  x = 0;
  y = 0;
  previousX = 0;
  previousY = 0;
  /** True once the instance is destroyed, and while it is deactivated. */
  isRemoved = false;
  /** Up to date only while `isChanged` is false; `getBox` ensures that. */
  readonly box: Box<Instance> = new Box(this);
  horizontalSpeed = 0;
  verticalSpeed = 0;
  friction = 0;
  gravity = 0;
  imageAlpha = 1;
  imageBlend: Color = WHITE;

  type: ObjectType;
  readonly variables: VariableTable;
  /** True from the start of the Destroy event, during which the instance is still in the room. */
  isDestroyed = false;
  /** Whether the instance moves on to the next room. */
  isPersistent = false;
  /** Undefined if code created the instance. */
  placement: PlacementDefinition | undefined = undefined;

  z = 0;
  startX: number;
  startY: number;
  gravityDirection = 270;
  /** While true only `setMotion` turns the instance, so it can slide along a wall and face it. */
  isDirectionLocked = false;

  readonly animation: Animation;

  // Write these through their `set…` methods.
  spriteIndex = NO_RESOURCE;
  /** Undefined if there is no sprite, or if it has no frames. */
  sprite: SpriteDefinition | undefined = undefined;
  /** The only frame of a sprite that has one. */
  stillFrame: FrameDefinition | undefined = undefined;
  maskIndex = NO_RESOURCE;
  imageXScale = 1;
  imageYScale = 1;
  imageAngle = 0;
  depth = 0;
  isVisible = true;
  isSolid = false;
  isBlockedByAllSolids = false;

  // The bookkeeping of `InstanceGroup`.
  /** How far the drawn sprite can extend from `x, y` along either axis. Updated with `box`. */
  drawRadius = 0;
  /** Whether the sprite is scaled or rotated. */
  isTransformed = false;
  isChanged = false;
  isShapeChanged = true;
  nextChanged: Instance | undefined = undefined;
  isAwake = false;
  wasChangedThisTick = false;

  // The bookkeeping of `DrawOrder`, of the room boundary events, of the timers and of `Scene3d`.
  drawOrder: DrawOrder | undefined = undefined;
  offscreenBox: Box<Instance> | undefined = undefined;
  boundaryFlags = 0;
  timers: InstanceTimers | undefined = undefined;
  cachedBlock: CachedBlock | undefined = undefined;

  // The velocity in polar form, and the components from which it was last derived. It is stored
  // because a speed may be negative, and a direction outlasts a speed of 0.
  private polarSpeed = 0;
  private polarDirection = 0;
  private polarHorizontalSpeed = 0;
  private polarVerticalSpeed = 0;

  constructor(
    readonly id: number,
    public group: InstanceGroup,
    x: number,
    y: number,
  ) {
    this.type = group.type;
    this.variables = group.type.createVariables();
    this.x = this.startX = this.previousX = x;
    this.y = this.startY = this.previousY = y;
    this.animation = new Animation(group.layer.clock);
  }

  get speed(): number {
    this.updatePolarVelocity();
    return this.polarSpeed;
  }

  get direction(): number {
    this.updatePolarVelocity();
    return this.polarDirection;
  }

  /** Queues the box for an update, and includes the instance in the next motion and collisions. */
  markChanged(): void {
    if (this.isChanged) return;
    const { group } = this;
    this.isChanged = this.wasChangedThisTick = true;
    this.nextChanged = group.firstChanged;
    group.firstChanged = this;
    if (!this.isAwake) group.wakeInstance(this);
  }

  /** Returns the collision box at the current position. It is empty without a sprite or mask. */
  getBox(): Box<Instance> {
    if (this.isChanged) this.group.updateBoxes();
    return this.box;
  }

  getTimers(): InstanceTimers {
    const queue = this.isRemoved ? undefined : this.group.layer.timerQueue;
    return (this.timers ??= new InstanceTimers(this, queue));
  }

  /** Ignores solids. */
  setPosition(x: number, y: number): void {
    this.x = x;
    this.y = y;
    this.markChanged();
  }

  setVelocity(horizontalSpeed: number, verticalSpeed: number): void {
    this.horizontalSpeed = horizontalSpeed;
    this.verticalSpeed = verticalSpeed;
    this.markChanged();
  }

  setMotion(speed: number, direction: number): void {
    this.polarSpeed = speed;
    this.polarDirection = normalizeDegrees(direction);
    // Adding to 0 and subtracting from 0 keep -0 out of the components.
    this.horizontalSpeed = this.polarHorizontalSpeed = 0 + speed * getCosine(direction);
    this.verticalSpeed = this.polarVerticalSpeed = 0 - speed * getSine(direction);
    this.markChanged();
  }

  /** `spriteIndex` is a valid handle or `NO_RESOURCE`. */
  setSprite(spriteIndex: number): void {
    if (spriteIndex === this.spriteIndex) return;
    this.spriteIndex = spriteIndex;
    this.sprite = this.group.layer.resources.findSprite(spriteIndex);
    this.stillFrame = this.sprite?.frames.length === 1 ? this.sprite.frames[0] : undefined;
    this.animation.setSprite(this.sprite);
    this.markShapeChanged();
  }

  /** `maskIndex` is the sprite whose collision box applies, or `NO_RESOURCE` for the drawn one. */
  setMask(maskIndex: number): void {
    if (maskIndex === this.maskIndex) return;
    this.maskIndex = maskIndex;
    this.markShapeChanged();
  }

  setScale(scaleX: number, scaleY: number): void {
    if (scaleX === this.imageXScale && scaleY === this.imageYScale) return;
    this.imageXScale = scaleX;
    this.imageYScale = scaleY;
    this.markShapeChanged();
  }

  setAngle(degrees: number): void {
    if (degrees === this.imageAngle) return;
    this.imageAngle = degrees;
    this.markShapeChanged();
  }

  setDepth(depth: number): void {
    if (depth === this.depth) return;
    this.depth = depth;
    this.drawOrder?.invalidateOrder();
  }

  setVisible(isVisible: boolean): void {
    this.isVisible = isVisible;
    this.markChanged();
  }

  setSolid(isSolid: boolean): void {
    this.isSolid = isSolid;
    if (isSolid) this.group.layer.blocking.addSolidGroup(this.group);
    this.markChanged();
  }

  /** Makes every solid block the instance, as a movement behaviour needs. */
  blockByAllSolids(): void {
    if (this.isBlockedByAllSolids) return;
    this.isBlockedByAllSolids = true;
    this.group.layer.blocking.addBehaviorGroup(this.group);
    this.markChanged();
  }

  markShapeChanged(): void {
    this.isShapeChanged = true;
    this.isTransformed = this.imageXScale !== 1 || this.imageYScale !== 1 || this.imageAngle !== 0;
    this.markChanged();
  }

  private updatePolarVelocity(): void {
    const { horizontalSpeed, verticalSpeed } = this;
    const isUpToDate =
      horizontalSpeed === this.polarHorizontalSpeed && verticalSpeed === this.polarVerticalSpeed;
    if (isUpToDate) return;
    this.polarHorizontalSpeed = horizontalSpeed;
    this.polarVerticalSpeed = verticalSpeed;
    this.polarSpeed = getFiniteLength(horizontalSpeed, verticalSpeed);
    if (!this.isDirectionLocked) this.polarDirection = getDirection(horizontalSpeed, verticalSpeed);
  }
}
