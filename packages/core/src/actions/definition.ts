import type { ActionParamValue, EventKind } from '../model';
import type { ActionParameter } from './parameter';

export const ACTION_GROUPS = ['move', 'main', 'control', 'score', 'draw', 'code'] as const;
export type ActionGroup = (typeof ACTION_GROUPS)[number];

export const ACTION_GROUP_LABELS: Record<ActionGroup, string> = {
  move: 'Move',
  main: 'Main',
  control: 'Control',
  score: 'Score',
  draw: 'Draw',
  code: 'Code',
};

/** A `block` holds `children`. A `condition` holds `children` and `elseChildren`. */
export type ActionStructure = 'statement' | 'block' | 'condition';

/** The events in which an action works. */
export interface EventRequirement {
  /** The first is the one that the editor offers to move the action to. */
  eventKinds: readonly EventKind[];
  /** Shown when the action is in any other event. */
  hint: string;
}

export interface SummaryContext<Name extends string = string> {
  /** Every parameter's value, with defaults in place of missing or invalid ones. */
  values: Record<Name, ActionParamValue>;
  isRelative: boolean;
  appliesToSelf: boolean;
}

/** Returns a call of a built-in function, qualified if one of the project's scripts overrides it. */
export type FormatCall = (functionName: string, ...args: (string | number)[]) => string;

export interface CodeContext<Name extends string = string> extends SummaryContext<Name> {
  /** Every parameter as script text; `''` for an optional one that is empty. */
  args: Record<Name, string>;
  /** `Action.appliesTo` as script text: `self`, `other` or an object's name. */
  target: string;
  formatCall: FormatCall;
  /** Returns a cooldown name that no other action or code uses. */
  getDefaultTimerName: () => string;
}

/** Everything that the palette, form, summary, reference search, compiler and docs derive from. */
export interface ActionDefinition {
  /** Stored in `Action.type`, so it never changes. */
  type: string;
  label: string;
  /** Replaces `label` when the action applies to the other instance or to an object. */
  targetLabels?: { other: string; object: string };
  /** A Material Design icon name. */
  icon: string;
  group: ActionGroup;
  description: string;
  /** Search terms beyond the label and description. */
  keywords: readonly string[];
  structure: ActionStructure;
  /** In the order of the form's controls. */
  parameters: readonly ActionParameter[];
  supportsAppliesTo: boolean;
  /** The caption of the Relative switch; absent when Relative means nothing. */
  relativeDescription?: string;
  /** Whether a new action starts with Relative on. */
  isRelativeByDefault: boolean;
  eventRequirement?: EventRequirement;
  /** True when the action works only in a room with 3D mode on. */
  requires3d: boolean;
  /**
   * Returns the summary sentence, with these placeholders:
   * - `{name}`: a parameter. `{|name|}` is its number without the sign.
   * - `{x,y}`: parameters that are the coordinates of one point.
   * - `{target}`: `Action.appliesTo`. `{targets}` puts "every" before an object.
   * - `(s)`: a plural ending, which is left out after the value 1.
   */
  getSummaryTemplate(context: SummaryContext): string;
  /** Returns statements or, for a block or condition, a header such as `repeat (3)`. */
  generateCode(context: CodeContext): string;
}
