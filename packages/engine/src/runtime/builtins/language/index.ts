import type { BuiltinFamily } from '../definition';
import { ARRAYS_FAMILY } from './arrays';
import { COLORS_FAMILY } from './colors';
import { CONVERSIONS_FAMILY } from './conversions';
import { GRIDS_FAMILY } from './grids';
import { LISTS_FAMILY } from './lists';
import { MAPS_FAMILY } from './maps';
import { MATHEMATICS_FAMILY } from './mathematics';
import { POINTS_FAMILY } from './points';
import { PRIORITY_QUEUES_FAMILY } from './priorityQueues';
import { RANDOM_FAMILY } from './random';
import { SCRIPTS_FAMILY } from './scripts';
import { QUEUES_FAMILY, STACKS_FAMILY } from './stacksAndQueues';
import { STRINGS_FAMILY } from './strings';
import { TRIGONOMETRY_FAMILY } from './trigonometry';

/** The built-ins that work on values, and not on the game's instances, rooms or screen. */
export const LANGUAGE_FAMILIES: readonly BuiltinFamily[] = [
  MATHEMATICS_FAMILY,
  RANDOM_FAMILY,
  POINTS_FAMILY,
  TRIGONOMETRY_FAMILY,
  CONVERSIONS_FAMILY,
  STRINGS_FAMILY,
  COLORS_FAMILY,
  ARRAYS_FAMILY,
  LISTS_FAMILY,
  MAPS_FAMILY,
  GRIDS_FAMILY,
  STACKS_FAMILY,
  QUEUES_FAMILY,
  PRIORITY_QUEUES_FAMILY,
  SCRIPTS_FAMILY,
];
