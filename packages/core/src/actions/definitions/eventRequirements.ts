import type { EventRequirement } from '../definition';

export const STEP_REQUIREMENT: EventRequirement = {
  eventKinds: ['step'],
  hint: 'This needs to run on every tick, so it belongs in the Step event.',
};

export const DRAW_REQUIREMENT: EventRequirement = {
  eventKinds: ['draw', 'drawHud'],
  hint: 'Drawing only works in the Draw and Draw HUD events.',
};

/** For actions that usually draw at a fixed position on the screen. */
export const HUD_REQUIREMENT: EventRequirement = {
  ...DRAW_REQUIREMENT,
  eventKinds: ['drawHud', 'draw'],
};

export const DRAW_3D_REQUIREMENT: EventRequirement = {
  eventKinds: ['draw'],
  hint: '3D shapes only work in the Draw event.',
};
