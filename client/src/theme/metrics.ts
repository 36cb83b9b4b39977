export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const SCREEN_PADDING = SPACING.lg;
export const CORNER_RADIUS = 6;
export const SHEET_CORNER_RADIUS = 14;
export const BORDER_WIDTH = 1;
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;

/** Forms and sheets stop growing at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const TRANSITION_DURATION_MS = 200;
export const LONG_PRESS_DURATION_MS = 400;
export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns the `boxShadow` of an element that floats above the screen. */
export function getFloatingShadow(shadowColor: string): string {
  return `0 4px 16px ${shadowColor}`;
}
