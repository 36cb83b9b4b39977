import {
  BYTES_PER_MEGABYTE,
  MAX_ACTION_NESTING_DEPTH,
  MAX_ANIMATION_FPS,
  MAX_FRAME_COUNT,
  MAX_GAME_FPS,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_SIZE,
  MAX_NAME_LENGTH,
  MAX_NUMBER_MAGNITUDE,
  MAX_PROJECT_JSON_BYTES,
  MAX_PROJECT_MEDIA_BYTES,
  MAX_RESOURCE_COUNT,
  MAX_RESOURCE_JSON_BYTES,
  MAX_ROOM_INSTANCE_COUNT,
  MAX_ROOM_SIZE,
  MAX_SOUND_BYTES,
  MIN_GAME_FPS,
  MIN_ROOM_SIZE,
} from '../model';

function formatInteger(count: number): string {
  return count.toLocaleString('en-US');
}

function formatMegabytes(byteCount: number): string {
  return `${byteCount / BYTES_PER_MEGABYTE} MB`;
}

const MAX_NUMBER_TEXT = formatInteger(MAX_NUMBER_MAGNITUDE);

/** The user's words for each rule. Its keys are the codes of `ValidationError`. */
export const VALIDATION_MESSAGES = {
  emptyName: 'Enter a name.',
  nameTooLong: `A name can have up to ${MAX_NAME_LENGTH} characters.`,
  invalidName: 'Start with a letter, and use only letters (A to Z), digits and underscores.',
  duplicateName: 'That name is already taken. Choose another.',
  reservedName: 'That word has a special meaning in code. Choose another name.',
  invalidTitle: `Enter a title of up to ${MAX_NAME_LENGTH} characters.`,

  tooManyResources: `A project can have up to ${MAX_RESOURCE_COUNT} each of sprites, sounds, backgrounds, objects, rooms and scripts.`,
  tooManyFrames: `A sprite can have up to ${MAX_FRAME_COUNT} frames.`,
  tooManyInstances: `A room can hold up to ${formatInteger(MAX_ROOM_INSTANCE_COUNT)} instances.`,
  actionsTooDeep: `Actions can go up to ${MAX_ACTION_NESTING_DEPTH} levels inside each other.`,
  imageTooLarge: `A picture can be up to ${MAX_IMAGE_SIZE} × ${MAX_IMAGE_SIZE} pixels.`,
  imageFileTooLarge: `A picture file can be up to ${formatMegabytes(MAX_IMAGE_BYTES)}.`,
  soundTooLarge: `A sound file can be up to ${formatMegabytes(MAX_SOUND_BYTES)}.`,
  mediaTooLarge: `A project can hold up to ${formatMegabytes(MAX_PROJECT_MEDIA_BYTES)} of pictures and sounds.`,
  resourceTooLarge: `One object, room or script can hold up to ${formatMegabytes(MAX_RESOURCE_JSON_BYTES)} of actions and code.`,
  settingsTooLarge: `Global variables can hold up to ${formatMegabytes(MAX_RESOURCE_JSON_BYTES)} in total.`,
  instanceTooLarge: `An instance’s variables can hold up to ${formatMegabytes(MAX_RESOURCE_JSON_BYTES)} in total.`,
  projectTooLarge: `A project can hold up to ${formatMegabytes(MAX_PROJECT_JSON_BYTES)} of rooms, actions and code.`,

  invalidNumber: `Enter a number from -${MAX_NUMBER_TEXT} to ${MAX_NUMBER_TEXT}.`,
  invalidInteger: `Enter a whole number from -${MAX_NUMBER_TEXT} to ${MAX_NUMBER_TEXT}.`,
  invalidLives: `Lives must be a whole number from 0 to ${MAX_NUMBER_TEXT}.`,
  invalidGameFps: `Game speed must be a whole number from ${MIN_GAME_FPS} to ${MAX_GAME_FPS} fps.`,
  invalidAnimationFps: `Animation speed must be from 0 to ${MAX_ANIMATION_FPS} fps.`,
  invalidVolume: 'Volume must be from 0% to 100%.',
  invalidRoomSize: `A room’s width and height must be whole numbers from ${MIN_ROOM_SIZE} to ${MAX_ROOM_SIZE}.`,
  invalidViewSize: `The view’s width and height must be whole numbers from ${MIN_ROOM_SIZE} to ${MAX_ROOM_SIZE}.`,
  invalidGridSize: `The grid size must be a whole number from 1 to ${MAX_ROOM_SIZE}.`,
  invalidCollisionBox: `The collision box must be from 1 to ${MAX_IMAGE_SIZE} pixels wide and tall.`,
  invalidColor: 'Enter a colour such as #FF8800.',

  lastRoom: 'A game needs at least one room.',
  parentCycle: 'An object can’t have itself or one of its children as its parent.',
  duplicateEvent: 'This object already has that event.',
  invalidActionPosition: 'The action can’t go there.',
  unknownAction: 'It uses an action that this version of the app doesn’t have.',
  notFound: 'That is no longer in the project.',
  invalidData: 'That value can’t be used here.',
} as const;
