import type { SpriteDefinition } from '../GameDefinition';
import type { Clock } from './Clock';

/** Positions are rounded to this many parts of a frame, so that 6 × 1/6 reaches frame 1. */
const FRAME_RESOLUTION = 1e6;

function roundPosition(position: number): number {
  return Math.round(position * FRAME_RESOLUTION) / FRAME_RESOLUTION;
}

/**
 * The position of an instance in its sprite's frames. It is computed from the clock when it is
 * read, so an animated instance that is not drawn costs nothing per tick.
 */
export class Animation {
  /** Frames per tick. Until code sets it, the sprite's `animFps` applies. */
  private speed: number | undefined = undefined;
  private animFps = 0;
  private frameCount = 1;
  private startPosition = 0;
  private startTick: number;
  private startSeconds: number;

  constructor(private clock: Clock) {
    this.startTick = clock.tickCount;
    this.startSeconds = clock.elapsedSeconds;
  }

  /** Returns `image_index`. A value set beyond the last frame wraps around in the next tick. */
  getPosition(): number {
    if (this.clock.tickCount === this.startTick) return this.startPosition;
    // An enormous speed overflows to a remainder of NaN.
    const position = roundPosition(this.getRawPosition()) % this.frameCount || 0;
    return position < 0 ? position + this.frameCount : position;
  }

  /** Returns the whole part of the position, wrapped. It runs for each animated sprite drawn. */
  getFrameIndex(): number {
    const position = this.getRawPosition() + 0.5 / FRAME_RESOLUTION;
    const index = ((position < 0 ? position - 1 : position) | 0) % this.frameCount;
    return index < 0 ? index + this.frameCount : index;
  }

  setPosition(position: number): void {
    this.startPosition = position;
    this.startTick = this.clock.tickCount;
    this.startSeconds = this.clock.elapsedSeconds;
  }

  /** Returns `image_speed`, in frames per tick. */
  getSpeed(ticksPerSecond: number): number {
    return this.speed ?? this.animFps / ticksPerSecond;
  }

  /** With `undefined`, the speed follows the sprite again. */
  setSpeed(framesPerTick: number | undefined): void {
    if (framesPerTick === this.speed) return;
    this.setPosition(this.getPosition());
    this.speed = framesPerTick;
  }

  /** Keeps the position if `sprite` has that frame. */
  setSprite(sprite: SpriteDefinition | undefined): void {
    const position = this.getPosition();
    this.animFps = sprite?.animFps ?? 0;
    this.frameCount = sprite?.frames.length || 1;
    this.setPosition(position < this.frameCount ? position : 0);
  }

  setClock(clock: Clock): void {
    const position = this.getPosition();
    this.clock = clock;
    this.setPosition(position);
  }

  /** Whether the clock's last advance took the position past the last or the first frame. */
  hasWrapped(ticksPerSecond: number): boolean {
    const position = roundPosition(this.getRawPosition());
    const previousPosition = roundPosition(position - this.getSpeed(ticksPerSecond));
    const { frameCount } = this;
    return Math.floor(position / frameCount) !== Math.floor(previousPosition / frameCount);
  }

  /** Neither rounded nor wrapped. */
  private getRawPosition(): number {
    const { clock, speed } = this;
    const advance =
      speed === undefined
        ? (clock.elapsedSeconds - this.startSeconds) * this.animFps
        : (clock.tickCount - this.startTick) * speed;
    return this.startPosition + advance;
  }
}
