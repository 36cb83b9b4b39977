import type { ProblemCode, ProblemDetails } from '@spritefold/script';

import type { ErrorSite, GameError, GameErrorCode } from './GameError';
import { appendHint } from './missingFeatureHints';

const TYPE_NAMES: Record<string, string> = {
  number: 'a number',
  string: 'text',
  array: 'an array',
};

function formatInteger(count = 0): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `token` is empty at the end of the source. */
function describePosition(token = ''): string {
  return token === '' ? 'at the end' : `before “${token}”`;
}

function describeInvalidCharacter({ name = '' }: ProblemDetails): string {
  if (name === '\uFFFD') return 'A character here is unreadable. Save the text as UTF-8.';
  if (name < ' ') return 'There is an invisible character here. Type this line again.';
  return `The character “${name}” can only be used inside quotes.`;
}

/** `actual` is the symbol that follows `name`. */
function describeIncompleteStatement({ name, actual, suggestion }: ProblemDetails): string {
  if (suggestion) return `“${name}” is not a word of this language.`;
  switch (actual) {
    case '==':
      return 'To set a variable, use a single “=”.';
    case '+':
    case '-':
    case '*':
    case '/':
      return `To change “${name}”, use “${actual}=”.`;
    case '(':
      return `“${name}” cannot be called. To run a function on another instance, use “with”.`;
    default:
      return `“${name}” does nothing by itself. Give it a value with “=”, or call it with “( )”.`;
  }
}

const MESSAGES: Record<ProblemCode | GameErrorCode, (details: ProblemDetails) => string> = {
  invalidCharacter: describeInvalidCharacter,
  unterminatedString: () => 'This text has no closing quote.',
  expectedExpression: ({ precedingText }) =>
    `A value is missing ${precedingText ? `after “${precedingText}”` : 'at the start'}.`,
  expectedStatement: () => 'The code ends before it says what to do.',
  expectedAssignment: describeIncompleteStatement,
  expectedName: ({ name }) => `A name is missing ${describePosition(name)}.`,
  expectedSeparator: ({ name, expected }) =>
    `“,” or “${expected}” is missing ${describePosition(name)}.`,
  expectedSymbol: ({ name, expected }) => `“${expected}” is missing ${describePosition(name)}.`,
  reservedName: ({ name }) => `“${name}” already has a meaning in code. Use another name here.`,
  unclosedBracket: ({ name, expected }) => `This “${name}” has no “${expected}” to close it.`,
  unexpectedToken: ({ name }) => `“${name}” does not belong here.`,
  nestingTooDeep: () =>
    'This code has too many levels inside one another. Split it into smaller parts.',

  unknownFunction: ({ name }) =>
    appendHint(`There is no function or script named “${name}”.`, name),
  unknownResource: ({ name, expected }) => `There is no ${expected} named “${name}”.`,
  unknownMember: ({ name, expected }) => `“${expected}” has nothing named “${name}”.`,
  missingMember: ({ name }) => `“${name}” needs a dot and a name after it, as in ${name}.coins.`,
  ambiguousName: ({ name, expected }) => `“${name}” names more than one thing. Write ${expected}.`,
  duplicateName: ({ name }) => `The name “${name}” is already taken.`,
  wrongArgumentCount: ({ name, expected, actual }) =>
    `“${name}” takes ${expected} ${expected === 1 ? 'value' : 'values'} in its brackets, but has ${actual}.`,
  notAssignable: ({ name, actual }) => {
    if (actual) return `“${name}” is the name of one of your ${actual}. Use another name here.`;
    return name ? `“${name}” cannot be changed.` : 'Only a variable can be given a value.';
  },
  notConstant: () => 'This needs a fixed number.',

  unsetVariable: ({ name }) => `The variable “${name}” has no value yet.`,
  wrongType: ({ expected = '', actual = '' }) =>
    `This needs ${TYPE_NAMES[expected]}, but it got ${TYPE_NAMES[actual]}.`,
  textPlusNumber: () =>
    'Text and a number cannot be added. Turn the number into text first, as in string(score).',
  divisionByZero: () => 'A number cannot be divided by zero.',
  numberTooLarge: () => 'This number is too large.',
  indexOutOfRange: ({ actual, limit = 0 }) =>
    limit > 0
      ? `There is no position ${actual}. The positions go from 0 to ${limit - 1}.`
      : `There is no position ${actual}, because there are no values yet.`,
  invalidArgument: ({ name, expected, actual }) =>
    `“${name}” must be ${expected}${actual === undefined ? '' : `, but it is ${actual}`}.`,
  noSuchInstance: ({ name }) =>
    `${name ? `There is no “${name}”` : 'That instance is not'} in the room. Check with instance_exists first.`,
  noSuchResource: ({ expected, actual }) => `There is no ${expected} with the number ${actual}.`,
  requires3dRoom: () => '3D only works in a 3D room. Turn on 3D mode in the room’s settings.',
  requiresDrawEvent: () => 'Drawing only works in a Draw event.',
  requiresWorldDrawEvent: () =>
    '3D shapes cannot be drawn on the HUD. Draw them in the Draw event of an object that is not a HUD object.',
  infiniteLoop: () => 'The game stopped responding for 5 seconds: possible infinite loop.',
  callDepthExceeded: () => 'A script or event keeps starting itself and never finishes.',
  tooManyInstances: ({ limit }) =>
    `A room can hold up to ${formatInteger(limit)} instances at once.`,
  tooManyNewInstances: ({ limit }) =>
    `More than ${formatInteger(limit)} instances were created in one tick: possible infinite loop.`,
  tooManyStructures: ({ limit }) =>
    `A game can have up to ${formatInteger(limit)} lists, maps or grids. Destroy those that you no longer need.`,
  tooManyDrawCommands: ({ limit }) =>
    `A game can draw up to ${formatInteger(limit)} things at once.`,
  tooManyTimers: ({ limit }) => `Up to ${formatInteger(limit)} timers can be waiting at once.`,
  tooManyCollisions: ({ limit }) =>
    `Too many instances are touching each other: a game can follow up to ${formatInteger(limit)} collisions at once.`,
  tooManyMessages: ({ limit }) => `Up to ${formatInteger(limit)} messages can be waiting at once.`,
  tooManySavedValues: ({ limit }) => `A game can save up to ${formatInteger(limit)} values.`,
  tooManyValues: () => 'The game’s arrays, lists and texts take up too much memory.',
  arrayTooLong: ({ limit }) =>
    `An array, list or grid can hold up to ${formatInteger(limit)} values.`,
  stringTooLong: ({ limit }) => `A text can be up to ${formatInteger(limit)} characters long.`,
  textureMemoryExceeded: ({ limit }) =>
    `The game’s pictures need more than ${limit} MB of memory. Use fewer or smaller pictures.`,
  internalError: () => 'The game stopped unexpectedly.',
};

/** Returns the beginner's wording of a compile problem or runtime error. */
export function getErrorMessage(
  code: ProblemCode | GameErrorCode,
  details: ProblemDetails,
): string {
  const message = MESSAGES[code](details);
  return details.suggestion ? `${message} Did you mean “${details.suggestion}”?` : message;
}

/** An error as the creator sees it. The site is absent when no code was running. */
export interface ErrorDescription extends Partial<ErrorSite> {
  code: ProblemCode | GameErrorCode;
  message: string;
}

/**
 * The location and line are those of the innermost code. If that is a script, the object, event
 * and action are those that called it.
 */
export function describeGameError(error: GameError): ErrorDescription {
  const callerSite = error.sites.find((site) => site.scriptName === undefined);
  return {
    ...callerSite,
    ...error.sites[0],
    code: error.code,
    message: getErrorMessage(error.code, error.details),
  };
}
