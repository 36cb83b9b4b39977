import { findResource, type Project } from '@spritefold/core';
import {
  ALL_INSTANCES,
  describeGameError,
  type ErrorDescription,
  type Game,
} from '@spritefold/engine';

export interface ErrorReport {
  object: string | null;
  /** For code outside an object, this names the room or script. */
  event: string | null;
  /** The action's number in its event, from 1. */
  action: number | null;
  line: number | null;
  message: string;
}

/** What `game run` prints. */
export interface RunReport {
  tickCount: number;
  room: string | undefined;
  score: number;
  lives: number;
  debugMessages: string[];
  instances: { object: string; x: number; y: number }[];
  error: ErrorReport | null;
}

function describeErrorSource({
  eventLabel,
  roomName,
  scriptName,
}: ErrorDescription): string | null {
  if (eventLabel !== undefined) return eventLabel;
  if (roomName !== undefined) return `Start code of ${roomName}`;
  return scriptName === undefined ? null : `Script ${scriptName}`;
}

function createErrorReport(error: ErrorDescription): ErrorReport {
  return {
    object: error.objectName ?? null,
    event: describeErrorSource(error),
    action: error.actionNumber ?? null,
    line: error.line ?? null,
    message: error.message,
  };
}

export function createRunReport(game: Game, debugMessages: string[]): RunReport {
  const { state } = game;
  return {
    tickCount: game.tickCount,
    room: game.room.definition.name,
    score: game.scoreboard.score,
    lives: game.scoreboard.lives,
    debugMessages,
    instances: game.room.instances
      .listActive(ALL_INSTANCES)
      .map(({ type, x, y }) => ({ object: type.definition.name, x, y })),
    error: state.kind === 'failed' ? createErrorReport(describeGameError(state.error)) : null,
  };
}

/** Returns the report of a project that `problem` keeps from starting. */
export function createCompileFailureReport(project: Project, problem: ErrorDescription): RunReport {
  const { firstRoomId, startScore, startLives } = project.settings;
  return {
    tickCount: 0,
    room: findResource(project, 'rooms', firstRoomId)?.name,
    score: startScore,
    lives: startLives,
    debugMessages: [],
    instances: [],
    error: createErrorReport(problem),
  };
}
