import {
  ALL_INSTANCES,
  drawCollisionBoxes,
  DrawList,
  type Game,
  GameError,
  type GameRunner,
  type InspectedInstance,
  type InspectedVariable,
  inspectGlobals,
  inspectInstance,
} from '@spritefold/engine';

import { sortByGroupSize } from '../../collections/sortByGroupSize';
import type { SavedValues } from './SavedValues';

export interface DebuggerOptions {
  showsCollisionBoxes: boolean;
  selectedInstanceId?: number;
}

export interface InstanceSummary {
  id: number;
  objectName: string;
  x: number;
  y: number;
}

/** What the debugger shows of a paused game. */
export interface DebuggerSnapshot {
  tickCount: number;
  ticksPerSecond: number;
  canStep: boolean;
  showsCollisionBoxes: boolean;
  instances: InstanceSummary[];
  selectedInstance: InspectedInstance | undefined;
  globalVariables: InspectedVariable[];
  savedValues: InspectedVariable[];
  logLines: string[];
}

/** Groups the instances by object. Small groups come first, so the player precedes the walls. */
function summarizeInstances(game: Game): InstanceSummary[] {
  const summaries = game.room.instances
    .listActive(ALL_INSTANCES)
    .map(({ id, type, x, y }) => ({ id, objectName: type.definition.name, x, y }));
  return sortByGroupSize(summaries, ({ objectName }) => objectName);
}

export function createDebuggerSnapshot(
  { game, tickCount, measuredTicksPerSecond }: GameRunner,
  savedValues: SavedValues,
  { showsCollisionBoxes, selectedInstanceId }: DebuggerOptions,
): DebuggerSnapshot {
  return {
    tickCount,
    ticksPerSecond: Math.round(measuredTicksPerSecond),
    canStep: game.state.kind === 'running',
    showsCollisionBoxes,
    instances: summarizeInstances(game),
    selectedInstance:
      selectedInstanceId === undefined ? undefined : inspectInstance(game, selectedInstanceId),
    globalVariables: inspectGlobals(game),
    savedValues: savedValues
      .listEntries()
      .map(([name, value]) => ({ name, text: JSON.stringify(value) })),
    logLines: [...game.debugLog.lines],
  };
}

/** Returns the collision boxes to draw over a paused game, as many as a draw list holds. */
export function createDebuggerOverlay(game: Game, options: DebuggerOptions): DrawList {
  const overlay = new DrawList();
  try {
    drawCollisionBoxes(game, overlay, {
      showsAll: options.showsCollisionBoxes,
      selectedId: options.selectedInstanceId,
    });
  } catch (error) {
    if (!(error instanceof GameError && error.code === 'tooManyDrawCommands')) throw error;
  }
  return overlay;
}
