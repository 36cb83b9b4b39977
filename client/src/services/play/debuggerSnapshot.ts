import {
  ALL_INSTANCES,
  type GameRunner,
  type InspectedInstance,
  type InspectedVariable,
  inspectGlobals,
  inspectInstance,
} from '@spritefold/engine';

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
    instances: game.room.instances
      .listActive(ALL_INSTANCES)
      .map(({ id, type, x, y }) => ({ id, objectName: type.definition.name, x, y })),
    selectedInstance:
      selectedInstanceId === undefined ? undefined : inspectInstance(game, selectedInstanceId),
    globalVariables: inspectGlobals(game),
    savedValues: savedValues
      .listEntries()
      .map(([name, value]) => ({ name, text: JSON.stringify(value) })),
    logLines: [...game.debugLog.lines],
  };
}
