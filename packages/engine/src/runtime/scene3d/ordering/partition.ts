import { type Bounds, getCenter, getMaxDistance, getMinDistance } from '../geometry/bounds';
import { classifyFace, clipFace, type Face } from '../geometry/face';
import { flipPlane, getSignedDistance, type Plane, PLANE_TOLERANCE } from '../geometry/plane';
import { Side } from '../geometry/polygon';
import { createPartialFragment, type Fragment } from './fragment';

export interface Splitter {
  readonly plane: Plane;
  /**
   * Whether a solid that only touches the plane is split from the face that lies in it. Otherwise
   * the solid stays whole, so a grid of blocks is ordered without creating a single face.
   */
  readonly extractsFaces: boolean;
}

/** Returns the faces of a fragment that its parts keep when it is cut. */
export type SelectFaces = (fragment: Fragment) => readonly Face[];

interface Partition {
  readonly front: Fragment[];
  readonly back: Fragment[];
  readonly coplanar: Fragment[];
  /** The number of faces that had to be compared with the plane. */
  cost: number;
}

function addPart(output: Fragment[], { primitive }: Fragment, faces: readonly Face[]): void {
  if (faces.length > 0) output.push(createPartialFragment(primitive, faces));
}

function splitFragment(
  fragment: Fragment,
  faces: readonly Face[],
  plane: Plane,
  partition: Partition,
): void {
  const flippedPlane = flipPlane(plane);
  const frontFaces: Face[] = [];
  const backFaces: Face[] = [];
  const coplanarFaces: Face[] = [];
  for (let index = 0; index < faces.length; index++) {
    const face = faces[index];
    switch (classifyFace(face, plane)) {
      case Side.Front:
        frontFaces.push(face);
        break;
      case Side.Back:
        backFaces.push(face);
        break;
      case Side.Both:
        frontFaces.push(clipFace(face, plane));
        backFaces.push(clipFace(face, flippedPlane));
        break;
      case Side.Coplanar:
        coplanarFaces.push(face);
        break;
    }
  }
  addPart(partition.front, fragment, frontFaces);
  addPart(partition.back, fragment, backFaces);
  addPart(partition.coplanar, fragment, coplanarFaces);
  partition.cost += faces.length;
}

/** Returns `Side.Both` if the faces inside `bounds` must be compared with the plane. */
export function classifyBounds(bounds: Bounds, { plane, extractsFaces }: Splitter): Side {
  const minDistance = getMinDistance(plane, bounds);
  if (minDistance > PLANE_TOLERANCE) return Side.Front;
  const maxDistance = getMaxDistance(plane, bounds);
  if (maxDistance < -PLANE_TOLERANCE) return Side.Back;

  const reachesFront = maxDistance > PLANE_TOLERANCE;
  const reachesBack = minDistance < -PLANE_TOLERANCE;
  if (!reachesFront && !reachesBack) return Side.Coplanar;
  if (extractsFaces || (reachesFront && reachesBack)) return Side.Both;
  return reachesFront ? Side.Front : Side.Back;
}

/** Sorts `fragments` by their side of the plane, and cuts those that it crosses. */
export function partitionFragments(
  fragments: readonly Fragment[],
  splitter: Splitter,
  selectFaces: SelectFaces,
): Partition {
  const partition: Partition = { front: [], back: [], coplanar: [], cost: 0 };
  for (let index = 0; index < fragments.length; index++) {
    const fragment = fragments[index];
    const side = classifyBounds(fragment.bounds, splitter);
    if (side === Side.Front) partition.front.push(fragment);
    else if (side === Side.Back) partition.back.push(fragment);
    else if (side === Side.Coplanar) partition.coplanar.push(fragment);
    else splitFragment(fragment, selectFaces(fragment), splitter.plane, partition);
  }
  return partition;
}

/** Sorts `fragments` by the side that their centre is on. It cuts nothing, so it is not exact. */
export function partitionByCenter(fragments: readonly Fragment[], plane: Plane): Partition {
  const partition: Partition = { front: [], back: [], coplanar: [], cost: 0 };
  for (const fragment of fragments) {
    const isInFront = getSignedDistance(plane, getCenter(fragment.bounds)) > 0;
    (isInFront ? partition.front : partition.back).push(fragment);
  }
  return partition;
}
