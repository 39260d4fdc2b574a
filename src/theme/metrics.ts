export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export type SpacingName = keyof typeof SPACING;

export const RADII = { small: 10, control: 16, card: 20, hero: 24, pill: 999 };

export const SCREEN_MARGIN = SPACING.xl;
export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 54;
export const MAX_COLUMN_WIDTH = 720;
