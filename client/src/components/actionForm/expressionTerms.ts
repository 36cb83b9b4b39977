import type { VariableOption } from '@spritefold/core';

const OPEN_ENDED_PATTERN = /[-+*/%(,<>=&|]$/;

export const CALCULATION_OPTIONS: readonly VariableOption[] = [
  { name: 'random(360)', description: 'Any number from 0 up to 360' },
  { name: 'irandom_range(1, 6)', description: 'A whole number from 1 to 6' },
  { name: 'choose(-2, 2)', description: 'One of these values, by chance' },
  { name: 'mouse_x', description: 'The finger’s position from the left' },
  { name: 'mouse_y', description: 'The finger’s position from the top' },
  { name: 'point_direction(x, y, mouse_x, mouse_y)', description: 'The direction to the finger' },
  { name: 'room_width / 2', description: 'Halfway across the room' },
  { name: 'room_height / 2', description: 'Halfway down the room' },
];

/** Appends `term` to an expression that ends in an operator, and replaces any other with it. */
export function insertTerm(expression: string, term: string): string {
  if (!OPEN_ENDED_PATTERN.test(expression)) return term;
  return expression.endsWith('(') ? `${expression}${term}` : `${expression} ${term}`;
}
