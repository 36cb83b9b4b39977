// Scripts refer to resources and instances by number. These values follow classic GML.

export const NO_RESOURCE = -1;
export const ALL_INSTANCES = -3;
export const NO_INSTANCE = -4;

/** Instance ids count up from here, above every object handle, and are never reused in a game. */
export const FIRST_INSTANCE_ID = 100_001;
