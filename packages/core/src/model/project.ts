import type { Background, GameObject, Room, Script, Sound, Sprite } from './resources';
import type { Tutorial } from './tutorial';
import type { VariableDeclaration } from './variables';

/** Version of the project data model, as written to packages and to the database. */
export const FORMAT_VERSION = 1;

export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export const SCALING_MODES = ['crisp', 'smooth'] as const;
export type ScalingMode = (typeof SCALING_MODES)[number];

export interface GameSettings {
  title: string;
  firstRoomId: string;
  orientation: Orientation;
  fps: number;
  startScore: number;
  startLives: number;
  scaling: ScalingMode;
  showScore: boolean;
  showLives: boolean;
  globalVariables: VariableDeclaration[];
}

/**
 * The whole content of a game. It holds nothing that depends on a device: the project's id and
 * dates are in `ProjectSummary`. A project always has at least one room.
 */
export interface Project {
  formatVersion: number;
  name: string;
  settings: GameSettings;
  sprites: Sprite[];
  sounds: Sound[];
  backgrounds: Background[];
  objects: GameObject[];
  /** In the order that "next room" follows. */
  rooms: Room[];
  scripts: Script[];
  /** Steps that guide the learner through this project. No edit changes them. */
  tutorial?: Tutorial;
}

/** A stored project as the project list shows it. */
export interface ProjectSummary {
  id: string;
  name: string;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
  /** Relative to the project's directory. */
  thumbnailUri?: string;
  /** Media files plus serialized resources. */
  sizeBytes: number;
}
