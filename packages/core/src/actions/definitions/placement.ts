import { formatOffset } from '../code/expressions';
import type { CodeContext, SummaryContext } from '../definition';
import { definePixels } from './parameterFactories';

export const POSITION_PARAMETERS = { x: definePixels('X', 0), y: definePixels('Y', 0) };

export const RELATIVE_POSITION_DESCRIPTION = 'Measure from this instance';

export function summarizePosition({ values, isRelative }: SummaryContext<'x' | 'y'>): string {
  if (!isRelative) return 'at {x,y}';
  return values.x === 0 && values.y === 0 ? 'here' : 'at {x,y} from here';
}

/** Returns the template of "between [0, 0] and [64, 0]" for parameters named `x1` to `z2`. */
export function summarizeCorners({ values, isRelative }: SummaryContext): string {
  const corners = 'z1' in values ? '{x1,y1,z1} and {x2,y2,z2}' : '{x1,y1} and {x2,y2}';
  return isRelative ? `between ${corners} from here` : `between ${corners}`;
}

/**
 * Returns the parameters `names` as script text, measured from the instance if the action is
 * relative. The first letter of a name is its axis.
 */
export function formatCoordinates<Name extends string>(
  { args, isRelative }: CodeContext<Name>,
  ...names: NoInfer<Name>[]
): string[] {
  return names.map((name) => (isRelative ? formatOffset(name[0], args[name]) : args[name]));
}
