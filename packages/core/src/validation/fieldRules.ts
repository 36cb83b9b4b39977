import {
  IsBoolean,
  IsIn,
  IsInt,
  IsNumber,
  IsOptional,
  IsString,
  Matches,
  Max,
  MaxLength,
  Min,
  validateSync,
  type ValidationOptions,
} from 'class-validator';

import {
  MAX_ANIMATION_FPS,
  MAX_GAME_FPS,
  MAX_IMAGE_SIZE,
  MAX_NAME_LENGTH,
  MAX_NUMBER_MAGNITUDE,
  MAX_ROOM_SIZE,
  MIN_GAME_FPS,
  MIN_ROOM_SIZE,
  ORIENTATIONS,
  SCALING_MODES,
  SOUND_KINDS,
} from '../model';
import { ValidationError, type ValidationErrorCode } from './ValidationError';
import { formatValue, MEDIA_URI_PATTERN } from './values';

// These are the rules of each model type's scalar fields. Names, references and lists depend on the
// rest of the project, and have their own functions.

type RuleClass = new () => object;

/**
 * Returns a class with `decoratorsByField` applied. They are called as functions because
 * class-validator needs legacy decorator semantics, which Playwright's compiler does not offer.
 */
function defineRules(decoratorsByField: Record<string, PropertyDecorator[]>): RuleClass {
  // eslint-disable-next-line @typescript-eslint/no-extraneous-class -- it is decorated below
  class Rules {}
  for (const [fieldName, decorators] of Object.entries(decoratorsByField)) {
    for (const decorateField of decorators) decorateField(Rules.prototype, fieldName);
  }
  return Rules;
}

function createErrorCodeOptions(code: ValidationErrorCode): ValidationOptions {
  return { context: { code } };
}

function requireNumber(min: number, max: number, code: ValidationErrorCode): PropertyDecorator[] {
  const options = createErrorCodeOptions(code);
  return [IsNumber({}, options), Min(min, options), Max(max, options)];
}

function requireInteger(min: number, max: number, code: ValidationErrorCode): PropertyDecorator[] {
  return [IsInt(createErrorCodeOptions(code)), ...requireNumber(min, max, code)];
}

const ANY_NUMBER = requireNumber(-MAX_NUMBER_MAGNITUDE, MAX_NUMBER_MAGNITUDE, 'invalidNumber');
const ANY_INTEGER = requireInteger(-MAX_NUMBER_MAGNITUDE, MAX_NUMBER_MAGNITUDE, 'invalidInteger');

export const SettingsRules = defineRules({
  title: [
    Matches(/\S/, createErrorCodeOptions('invalidTitle')),
    MaxLength(MAX_NAME_LENGTH, createErrorCodeOptions('invalidTitle')),
  ],
  orientation: [IsIn(ORIENTATIONS)],
  fps: requireInteger(MIN_GAME_FPS, MAX_GAME_FPS, 'invalidGameFps'),
  startScore: ANY_INTEGER,
  startLives: requireInteger(0, MAX_NUMBER_MAGNITUDE, 'invalidLives'),
  scaling: [IsIn(SCALING_MODES)],
  showScore: [IsBoolean()],
  showLives: [IsBoolean()],
});

export const SpriteRules = defineRules({
  originX: ANY_INTEGER,
  originY: ANY_INTEGER,
  animFps: requireNumber(0, MAX_ANIMATION_FPS, 'invalidAnimationFps'),
});

export const CollisionBoxRules = defineRules({
  x: ANY_NUMBER,
  y: ANY_NUMBER,
  width: requireNumber(1, MAX_IMAGE_SIZE, 'invalidCollisionBox'),
  height: requireNumber(1, MAX_IMAGE_SIZE, 'invalidCollisionBox'),
});

export const SoundRules = defineRules({
  fileUri: [Matches(MEDIA_URI_PATTERN)],
  kind: [IsIn(SOUND_KINDS)],
  volume: requireNumber(0, 1, 'invalidVolume'),
  loop: [IsBoolean()],
  durationMs: requireNumber(0, MAX_NUMBER_MAGNITUDE, 'invalidData'),
});

export const BackgroundRules = defineRules({
  fileUri: [Matches(MEDIA_URI_PATTERN)],
  tile: [IsBoolean()],
  fitsHeight: [IsOptional(), IsBoolean()],
  hSpeed: ANY_NUMBER,
  vSpeed: ANY_NUMBER,
});

export const ObjectRules = defineRules({
  visible: [IsBoolean()],
  solid: [IsBoolean()],
  depth: ANY_INTEGER,
  isOneWay: [IsBoolean()],
  isHud: [IsBoolean()],
});

export const RoomRules = defineRules({
  width: requireInteger(MIN_ROOM_SIZE, MAX_ROOM_SIZE, 'invalidRoomSize'),
  height: requireInteger(MIN_ROOM_SIZE, MAX_ROOM_SIZE, 'invalidRoomSize'),
  gridSize: requireInteger(1, MAX_ROOM_SIZE, 'invalidGridSize'),
  is3d: [IsBoolean()],
  startCode: [IsString()],
  backgroundColor: [Matches(/^#[0-9a-f]{6}$/i, createErrorCodeOptions('invalidColor'))],
});

export const ViewSizeRules = defineRules({
  width: requireInteger(MIN_ROOM_SIZE, MAX_ROOM_SIZE, 'invalidViewSize'),
  height: requireInteger(MIN_ROOM_SIZE, MAX_ROOM_SIZE, 'invalidViewSize'),
});

export const ScriptRules = defineRules({ code: [IsString()] });

/** Throws for the first field of `fields` that breaks a rule of `Rules`. */
export function assertFields(Rules: RuleClass, fields: object): void {
  const [failure] = validateSync(Object.assign(new Rules(), fields), { stopAtFirstError: true });
  if (!failure) return;
  const [context] = Object.values<{ code: ValidationErrorCode }>(failure.contexts ?? {});
  const [constraint] = Object.values(failure.constraints ?? {});
  throw new ValidationError(
    context?.code ?? 'invalidData',
    `${constraint}, but is ${formatValue(failure.value)}`,
  );
}
