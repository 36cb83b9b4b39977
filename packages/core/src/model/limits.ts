export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_NAME_LENGTH = 60;
export const MAX_RESOURCE_COUNT = 500;
export const MAX_IMAGE_SIZE = 4096;
export const MAX_FRAME_COUNT = 256;
export const MAX_ANIMATION_FPS = 60;
export const MAX_SOUND_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_ROOM_INSTANCE_COUNT = 10_000;
export const MIN_ROOM_SIZE = 32;
export const MAX_ROOM_SIZE = 8192;
export const MIN_GAME_FPS = 15;
export const MAX_GAME_FPS = 60;
/** Bounds coordinates, depths, speeds and scores. */
export const MAX_NUMBER_MAGNITUDE = 1_000_000_000;

// These limits guarantee that every project that can be built can be exported and imported again.
export const MAX_PROJECT_MEDIA_BYTES = 512 * BYTES_PER_MEGABYTE;
export const MAX_PROJECT_JSON_BYTES = 64 * BYTES_PER_MEGABYTE;
/** Holds an image of the largest size even without compression. */
export const MAX_IMAGE_BYTES = 80 * BYTES_PER_MEGABYTE;
export const MAX_RESOURCE_JSON_BYTES = BYTES_PER_MEGABYTE;
export const MAX_ACTION_NESTING_DEPTH = 16;
