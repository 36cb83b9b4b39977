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

// Each class holds the rules of one model type's scalar fields. Names, references and lists depend
// on the rest of the project, and have their own functions.

function reportAs(code: ValidationErrorCode): ValidationOptions {
  return { context: { code } };
}

function IsNumberInRange(min: number, max: number, code: ValidationErrorCode): PropertyDecorator {
  return (target, fieldName) => {
    IsNumber({}, reportAs(code))(target, fieldName);
    Min(min, reportAs(code))(target, fieldName);
    Max(max, reportAs(code))(target, fieldName);
  };
}

function IsIntInRange(min: number, max: number, code: ValidationErrorCode): PropertyDecorator {
  return (target, fieldName) => {
    IsInt(reportAs(code))(target, fieldName);
    IsNumberInRange(min, max, code)(target, fieldName);
  };
}

function IsBoundedNumber(): PropertyDecorator {
  return IsNumberInRange(-MAX_NUMBER_MAGNITUDE, MAX_NUMBER_MAGNITUDE, 'invalidNumber');
}

function IsBoundedInt(): PropertyDecorator {
  return IsIntInRange(-MAX_NUMBER_MAGNITUDE, MAX_NUMBER_MAGNITUDE, 'invalidInteger');
}

export class SettingsRules {
  @Matches(/\S/, reportAs('invalidTitle'))
  @MaxLength(MAX_NAME_LENGTH, reportAs('invalidTitle'))
  title: unknown;
  @IsIn(ORIENTATIONS) orientation: unknown;
  @IsIntInRange(MIN_GAME_FPS, MAX_GAME_FPS, 'invalidGameFps') fps: unknown;
  @IsBoundedInt() startScore: unknown;
  @IsIntInRange(0, MAX_NUMBER_MAGNITUDE, 'invalidLives') startLives: unknown;
  @IsIn(SCALING_MODES) scaling: unknown;
  @IsBoolean() showScore: unknown;
  @IsBoolean() showLives: unknown;
}

export class SpriteRules {
  @IsBoundedInt() originX: unknown;
  @IsBoundedInt() originY: unknown;
  @IsNumberInRange(0, MAX_ANIMATION_FPS, 'invalidAnimationFps') animFps: unknown;
}

export class CollisionBoxRules {
  @IsBoundedNumber() x: unknown;
  @IsBoundedNumber() y: unknown;
  @IsNumberInRange(1, MAX_IMAGE_SIZE, 'invalidCollisionBox') width: unknown;
  @IsNumberInRange(1, MAX_IMAGE_SIZE, 'invalidCollisionBox') height: unknown;
}

export class SoundRules {
  @Matches(MEDIA_URI_PATTERN) fileUri: unknown;
  @IsIn(SOUND_KINDS) kind: unknown;
  @IsNumberInRange(0, 1, 'invalidVolume') volume: unknown;
  @IsBoolean() loop: unknown;
  @IsNumberInRange(0, MAX_NUMBER_MAGNITUDE, 'invalidData') durationMs: unknown;
}

export class BackgroundRules {
  @Matches(MEDIA_URI_PATTERN) fileUri: unknown;
  @IsBoolean() tile: unknown;
  @IsOptional() @IsBoolean() fitsHeight: unknown;
  @IsBoundedNumber() hSpeed: unknown;
  @IsBoundedNumber() vSpeed: unknown;
}

export class ObjectRules {
  @IsBoolean() visible: unknown;
  @IsBoolean() solid: unknown;
  @IsBoundedInt() depth: unknown;
  @IsBoolean() isOneWay: unknown;
  @IsBoolean() isHud: unknown;
}

export class RoomRules {
  @IsIntInRange(MIN_ROOM_SIZE, MAX_ROOM_SIZE, 'invalidRoomSize') width: unknown;
  @IsIntInRange(MIN_ROOM_SIZE, MAX_ROOM_SIZE, 'invalidRoomSize') height: unknown;
  @IsIntInRange(1, MAX_ROOM_SIZE, 'invalidGridSize') gridSize: unknown;
  @IsBoolean() is3d: unknown;
  @IsString() startCode: unknown;
  @Matches(/^#[0-9a-f]{6}$/i, reportAs('invalidColor')) backgroundColor: unknown;
}

export class ViewSizeRules {
  @IsIntInRange(MIN_ROOM_SIZE, MAX_ROOM_SIZE, 'invalidViewSize') width: unknown;
  @IsIntInRange(MIN_ROOM_SIZE, MAX_ROOM_SIZE, 'invalidViewSize') height: unknown;
}

export class ScriptRules {
  @IsString() code: unknown;
}

/** Throws for the first field of `fields` that breaks a rule of `Rules`. */
export function assertFields(Rules: new () => object, fields: object): void {
  const [failure] = validateSync(Object.assign(new Rules(), fields), { stopAtFirstError: true });
  if (!failure) return;
  const [context] = Object.values<{ code: ValidationErrorCode }>(failure.contexts ?? {});
  const [constraint] = Object.values(failure.constraints ?? {});
  throw new ValidationError(
    context?.code ?? 'invalidData',
    `${constraint}, but is ${formatValue(failure.value)}`,
  );
}
