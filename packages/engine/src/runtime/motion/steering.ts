import type { Point } from '@spritefold/core';

import { countOverlapsAt, type QueryTarget } from '../collisions/queries';
import { getCosine, getDirection, getSine, normalizeDegrees } from '../geometry/angles';
import type { Instance } from '../instances/Instance';
import type { Room } from '../rooms/Room';

/** The arguments of `mp_potential_settings`. */
export interface SteeringSettings {
  readonly maxTurnDegrees: number;
  /** The angle between the directions that are tried; at least 1. */
  readonly searchStepDegrees: number;
  readonly lookAheadStepCount: number;
  readonly turnsWhenBlocked: boolean;
}

export const DEFAULT_STEERING_SETTINGS: SteeringSettings = {
  maxTurnDegrees: 30,
  searchStepDegrees: 10,
  lookAheadStepCount: 3,
  turnsWhenBlocked: true,
};

interface StepRequest {
  readonly room: Room;
  readonly instance: Instance;
  readonly goal: Point;
  readonly stepSize: number;
  readonly obstacles: QueryTarget;
}

function getPointAhead({ x, y }: Point, degrees: number, distance: number): Point {
  return { x: x + distance * getCosine(degrees), y: y - distance * getSine(degrees) };
}

function isFree({ room, instance, obstacles }: StepRequest, { x, y }: Point): boolean {
  return countOverlapsAt(room, instance, x, y, obstacles) === 0;
}

function getGoalDistance({ instance, goal }: StepRequest): number {
  return Math.hypot(goal.x - instance.x, goal.y - instance.y);
}

function getGoalDirection({ instance, goal }: StepRequest): number {
  return getDirection(goal.x - instance.x, goal.y - instance.y);
}

/** Moves to `position`, facing `degrees`, if it is free. Returns whether it was. */
function tryStep(request: StepRequest, position: Point, degrees: number): boolean {
  if (!isFree(request, position)) return false;
  request.instance.setPosition(position.x, position.y);
  request.instance.setMotion(request.instance.speed, degrees);
  return true;
}

/** Takes one straight step unless it is blocked. Returns whether the goal is reached. */
export function stepStraight(request: StepRequest): boolean {
  const { instance, goal, stepSize } = request;
  const distance = getGoalDistance(request);
  if (distance === 0) return true;
  const degrees = getGoalDirection(request);
  if (distance <= stepSize) return tryStep(request, goal, degrees);
  tryStep(request, getPointAhead(instance, degrees, stepSize), degrees);
  return false;
}

/** Takes the free step that heads most nearly for the goal. Returns whether the goal is reached. */
export function stepAroundObstacles(request: StepRequest, settings: SteeringSettings): boolean {
  const { instance, stepSize } = request;
  if (getGoalDistance(request) <= stepSize) return stepStraight(request);

  function tryDirection(degrees: number): boolean {
    const turnDegrees = Math.abs(normalizeDegrees(degrees - instance.direction + 180) - 180);
    return (
      turnDegrees <= settings.maxTurnDegrees &&
      isFree(request, getPointAhead(instance, degrees, stepSize * settings.lookAheadStepCount)) &&
      tryStep(request, getPointAhead(instance, degrees, stepSize), degrees)
    );
  }

  const goalDegrees = getGoalDirection(request);
  for (let offset = 0; offset < 180; offset += settings.searchStepDegrees) {
    if (tryDirection(goalDegrees - offset) || tryDirection(goalDegrees + offset)) return false;
  }
  if (settings.turnsWhenBlocked) {
    instance.setMotion(instance.speed, instance.direction + settings.maxTurnDegrees);
  }
  return false;
}
