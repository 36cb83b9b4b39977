import type { Color } from '../drawList';
import type { Bounds } from '../geometry/Box';
import type { Clock } from '../timing/Clock';

/** Past this, the oldest bursts end early. */
const MAX_PARTICLE_COUNT = 10_000;

const LIFETIME_SECONDS = 0.6;
const MAX_SIZE = 6;

// Multiples of irrational numbers scatter evenly, and leave the game's random numbers untouched.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const DISTANCE_STEP = Math.SQRT2;

interface BurstOptions {
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly color: Color;
  readonly count: number;
  /** The initial speed of the fastest particle, in pixels per second. */
  readonly speed: number;
}

interface Particle {
  /** Where the particle ends, as a fraction of the burst's radius. */
  readonly offsetX: number;
  readonly offsetY: number;
  readonly offsetZ: number;
  readonly size: number;
}

interface Burst extends BurstOptions {
  readonly startSeconds: number;
  readonly firstPatternIndex: number;
}

type ParticleVisitor = (
  x: number,
  y: number,
  z: number,
  size: number,
  color: Color,
  alpha: number,
) => void;

/** Shared by all bursts, each of which starts at a different index. It grows on demand. */
const pattern: Particle[] = [];
const PATTERN_START_COUNT = 64;

function createParticle(index: number): Particle {
  const distance = 0.25 + 0.75 * ((index * DISTANCE_STEP) % 1);
  return {
    offsetX: distance * Math.cos(index * GOLDEN_ANGLE),
    offsetY: distance * Math.sin(index * GOLDEN_ANGLE),
    offsetZ: Math.sqrt(1 - distance * distance),
    size: MAX_SIZE * (1.125 - distance / 2),
  };
}

/** Bursts of squares that slow down, shrink and fade. Their positions follow from their age. */
export class Particles {
  private readonly bursts: Burst[] = [];
  private particleCount = 0;
  private startedBurstCount = 0;

  constructor(private readonly clock: Clock) {}

  addBurst({ x, y, z, color, count: requestedCount, speed }: BurstOptions): void {
    const count = Math.min(Math.round(requestedCount), MAX_PARTICLE_COUNT);
    if (count <= 0) return;
    const firstPatternIndex = this.startedBurstCount++ % PATTERN_START_COUNT;
    while (pattern.length < firstPatternIndex + count) pattern.push(createParticle(pattern.length));
    const startSeconds = this.clock.elapsedSeconds;
    this.bursts.push({ x, y, z, color, count, speed, startSeconds, firstPatternIndex });
    this.particleCount += count;
    if (this.particleCount > 2 * MAX_PARTICLE_COUNT) this.removeOldBursts();
  }

  /** Calls `visit` with the centre of each particle of the bursts that reach into `bounds`. */
  forEachVisible(bounds: Bounds, visit: ParticleVisitor): void {
    if (this.particleCount === 0) return;
    this.removeOldBursts();
    for (const burst of this.bursts) {
      const { x, y, z, color, firstPatternIndex } = burst;
      const progress = this.getProgress(burst);
      // The speed falls linearly to 0 over the lifetime.
      const radius = Math.abs(burst.speed) * LIFETIME_SECONDS * progress * (1 - progress / 2);
      const extent = radius + MAX_SIZE;
      if (x + extent < bounds.left || x - extent > bounds.right) continue;
      if (y + extent < bounds.top || y - extent > bounds.bottom) continue;

      const scale = 1 - progress / 2;
      const alpha = Math.min(1, 2 * (1 - progress));
      const endIndex = firstPatternIndex + burst.count;
      for (let index = firstPatternIndex; index < endIndex; index++) {
        const { offsetX, offsetY, offsetZ, size } = pattern[index];
        const height = z + offsetZ * radius;
        visit(x + offsetX * radius, y + offsetY * radius, height, size * scale, color, alpha);
      }
    }
  }

  private getProgress(burst: Burst): number {
    return (this.clock.elapsedSeconds - burst.startSeconds) / LIFETIME_SECONDS;
  }

  private removeOldBursts(): void {
    let removedCount = 0;
    for (const burst of this.bursts) {
      if (this.getProgress(burst) < 1 && this.particleCount <= MAX_PARTICLE_COUNT) break;
      this.particleCount -= burst.count;
      removedCount++;
    }
    if (removedCount > 0) this.bursts.splice(0, removedCount);
  }
}
