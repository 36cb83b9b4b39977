import { vec3 } from 'gl-matrix';

import { clampNumber } from '../../geometry/clampNumber';
import type { Mesh, MeshFace } from './meshes';
import { createPolygon } from './polygon';
import { createVector, type Vector } from './vector';

const MIN_STEP_COUNT = 3;
const MAX_STEP_COUNT = 48;

interface RoundMeshOptions {
  shape: 'cylinder' | 'cone' | 'ellipsoid';
  /** The number of sides. It is rounded, and clamped to the supported range. */
  stepCount: number;
  isClosed: boolean;
  /** An affine map cannot fit a rectangle of texels to a trapezoid, so a texture needs this. */
  splitsTrapezoids?: boolean;
}

/** A horizontal circle around the axis of the unit cube. */
interface Ring {
  radius: number;
  z: number;
  v: number;
}

const meshCache = new Map<string, Mesh>();

/** Returns the rings of `shape` from top to bottom. */
function createRings(shape: RoundMeshOptions['shape'], stepCount: number): Ring[] {
  if (shape !== 'ellipsoid') {
    return [
      { radius: shape === 'cone' ? 0 : 0.5, z: 1, v: 0 },
      { radius: 0.5, z: 0, v: 1 },
    ];
  }
  const bandCount = Math.ceil(stepCount / 2);
  return Array.from({ length: bandCount + 1 }, (_, index) => {
    const v = index / bandCount;
    const isPole = index === 0 || index === bandCount;
    const radius = isPole ? 0 : Math.sin(v * Math.PI) / 2;
    return { radius, z: (1 + Math.cos(v * Math.PI)) / 2, v };
  });
}

function getRingPoint({ radius, z }: Ring, u: number): Vector {
  const angle = u * 2 * Math.PI;
  return [0.5 + radius * Math.cos(angle), 0.5 - radius * Math.sin(angle), z];
}

/** Returns the triangle with an edge on `base` from `u1` to `u2`, and a corner on `tip` at `u1`. */
function createTriangle(base: Ring, tip: Ring, u1: number, u2: number): MeshFace {
  const corner = getRingPoint(base, u1);
  const uAxis = vec3.subtract(createVector(), getRingPoint(base, u2), corner);
  const vAxis = vec3.subtract(createVector(), getRingPoint(tip, u1), corner);
  vec3.scale(uAxis, uAxis, 1 / (u2 - u1));
  vec3.scale(vAxis, vAxis, 1 / (tip.v - base.v));
  const origin = vec3.scaleAndAdd(createVector(), corner, uAxis, -u1);
  vec3.scaleAndAdd(origin, origin, vAxis, -base.v);
  return { origin, uAxis, vAxis, polygon: createPolygon([u1, tip.v], [u1, base.v], [u2, base.v]) };
}

/** Returns the faces that cover the area between two rings from `u1` to `u2`. */
function createSide(upper: Ring, lower: Ring, u1: number, u2: number, splitsTrapezoids = false) {
  if (upper.radius === 0) return [createTriangle(lower, upper, u2, u1)];
  const upperTriangle = createTriangle(upper, lower, u1, u2);
  if (lower.radius === 0) return [upperTriangle];

  const widthRatio = lower.radius / upper.radius;
  if (splitsTrapezoids && widthRatio !== 1)
    return [upperTriangle, createTriangle(lower, upper, u2, u1)];
  const polygon = { u: u1 + (u2 - u1) * widthRatio, v: lower.v, next: upperTriangle.polygon };
  return [{ ...upperTriangle, polygon }];
}

function createCap(ring: Ring, stepCount: number): MeshFace {
  const corners: [u: number, v: number][] = [];
  for (let step = 0; step < stepCount; step++) {
    const [x, y] = getRingPoint(ring, step / stepCount);
    corners.push([x, y]);
  }
  const polygon = createPolygon(...corners);
  // The ring is symmetric in y, so the bottom cap can mirror the polygon in order to face down.
  return ring.z === 1
    ? { origin: [0, 0, 1], uAxis: [1, 0, 0], vAxis: [0, 1, 0], polygon }
    : { origin: [0, 1, 0], uAxis: [1, 0, 0], vAxis: [0, -1, 0], polygon };
}

function createRoundMesh({ shape, stepCount, isClosed, splitsTrapezoids }: RoundMeshOptions): Mesh {
  const rings = createRings(shape, stepCount);
  const faces: MeshFace[] = [];
  for (let band = 1; band < rings.length; band++) {
    for (let step = 0; step < stepCount; step++) {
      const u1 = step / stepCount;
      const u2 = (step + 1) / stepCount;
      faces.push(...createSide(rings[band - 1], rings[band], u1, u2, splitsTrapezoids));
    }
  }
  if (!isClosed) return { kind: 'open', faces };

  const openRings = [rings[0], rings[rings.length - 1]].filter((ring) => ring.radius > 0);
  const caps = openRings.map((ring) => createCap(ring, stepCount));
  return { kind: 'closed', faces: [...faces, ...caps] };
}

/** Returns the same object for equal options. */
export function getRoundMesh(options: RoundMeshOptions): Mesh {
  const stepCount = clampNumber(Math.round(options.stepCount), MIN_STEP_COUNT, MAX_STEP_COUNT);
  const key = `${options.shape} ${stepCount} ${options.isClosed} ${options.splitsTrapezoids}`;
  let mesh = meshCache.get(key);
  if (!mesh) {
    mesh = createRoundMesh({ ...options, stepCount });
    meshCache.set(key, mesh);
  }
  return mesh;
}
