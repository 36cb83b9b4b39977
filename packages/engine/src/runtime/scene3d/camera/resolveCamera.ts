import type { Rectangle, Size } from '@spritefold/core';
import { type ReadonlyVec3, vec3 } from 'gl-matrix';

import { clampNumber } from '../../geometry/clampNumber';
import { createVector, getUnitVector } from '../geometry/vector';
import type { CameraSetting, LensSetting, SceneInstance } from '../sceneInputs';
import {
  type Camera,
  createCamera,
  getHalfAngleTangent,
  getOrientation,
  type Lens,
} from './camera';
import { findOverviewEye } from './findOverviewEye';

// Fields of view are in degrees, across the shorter side of the view.
const DEFAULT_FIELD_OF_VIEW = 60;
const MIN_FIELD_OF_VIEW = 0.1;
const MAX_FIELD_OF_VIEW = 170;

/** In room pixels. It is small, so that a camera beside a wall does not see through it. */
const MIN_NEAR_DISTANCE = 0.1;

const UP: ReadonlyVec3 = [0, 0, 1];

/** From the south-east, so that a block shows three differently lit faces. */
const ANGLED_OVERVIEW = { fieldOfView: 36, direction: getUnitVector(106, -50) };

/** From so far above that the perspective is imperceptible. */
const FLAT_OVERVIEW = { fieldOfView: 1, direction: getUnitVector(90, -90) };

/** The height that the angled overview includes, as a fraction of the area's shorter side. */
const OVERVIEW_HEIGHT_RATIO = 0.15;

interface CameraContext {
  view: Size;
  /** The part of the room that an `overview` camera shows. */
  overviewArea: Rectangle;
  /** Nothing can be seen beyond this depth. */
  maxDepth: number;
}

function createDefaultLens(fieldOfView: number, { view, maxDepth }: CameraContext): Lens {
  const tangentPerPixel = getHalfAngleTangent(fieldOfView) / Math.min(view.width, view.height);
  return {
    tangentX: tangentPerPixel * view.width,
    tangentY: tangentPerPixel * view.height,
    near: MIN_NEAR_DISTANCE,
    far: maxDepth,
  };
}

function createCustomLens(setting: LensSetting, { view, maxDepth }: CameraContext): Lens {
  const angle = clampNumber(setting.verticalAngle, MIN_FIELD_OF_VIEW, MAX_FIELD_OF_VIEW);
  const aspectRatio = setting.aspectRatio > 0 ? setting.aspectRatio : view.width / view.height;
  const tangentY = getHalfAngleTangent(angle);
  return {
    tangentX: tangentY * aspectRatio,
    tangentY,
    near: Math.max(setting.near, MIN_NEAR_DISTANCE),
    far: Math.min(setting.far, maxDepth),
  };
}

/** Uses the centre of the collision box, since the origin may be a corner that touches walls. */
function getPointAbove(instance: SceneInstance, height: number): ReadonlyVec3 {
  const { left, top, right, bottom } = instance.getBox();
  return [(left + right) / 2, (top + bottom) / 2, instance.z + height];
}

/** Returns the camera that `setting` describes at this moment. */
export function resolveCamera(setting: CameraSetting, context: CameraContext): Camera {
  const { view, overviewArea } = context;
  const defaultLens = createDefaultLens(DEFAULT_FIELD_OF_VIEW, context);
  switch (setting.kind) {
    case 'overview': {
      const { fieldOfView, direction } = setting.hasPerspective ? ANGLED_OVERVIEW : FLAT_OVERVIEW;
      const lens = createDefaultLens(fieldOfView, context);
      const orientation = getOrientation(direction, UP);
      const height = Math.min(overviewArea.width, overviewArea.height) * OVERVIEW_HEIGHT_RATIO;
      const eye = findOverviewEye(overviewArea, height, orientation, lens);
      return createCamera(eye, orientation, lens, view);
    }
    case 'lookAt': {
      const direction = vec3.subtract(createVector(), setting.to, setting.from);
      const lens = setting.lens ? createCustomLens(setting.lens, context) : defaultLens;
      return createCamera(setting.from, getOrientation(direction, setting.up), lens, view);
    }
    case 'firstPerson': {
      const direction = getUnitVector(setting.instance.direction, setting.pitch ?? 0);
      const up = getUnitVector(setting.instance.direction, (setting.pitch ?? 0) + 90);
      const eye = getPointAbove(setting.instance, setting.eyeHeight);
      return createCamera(eye, getOrientation(direction, up), defaultLens, view);
    }
    case 'follow': {
      const { instance, distance, height } = setting;
      const heading = getUnitVector(setting.direction ?? instance.direction, 0);
      const eye = vec3.scaleAndAdd(
        createVector(),
        getPointAbove(instance, height),
        heading,
        -distance,
      );
      // Aiming above the instance's base shows more of what lies ahead of it.
      const direction = vec3.subtract(createVector(), getPointAbove(instance, height / 3), eye);
      const up = distance === 0 ? heading : UP;
      return createCamera(eye, getOrientation(direction, up), defaultLens, view);
    }
  }
}
