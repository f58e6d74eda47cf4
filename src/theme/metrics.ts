export const SPACING = { xs: 4, sm: 8, md: 12, base: 16, lg: 20, xl: 24, xxl: 32 } as const;
export const GUTTER = SPACING.base;

export const RADIUS = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const DURATION_MS = { fast: 150, normal: 250, slow: 400 } as const;
export const DOUBLE_TAP_MS = 300;

export const TOUCH_TARGET = 44;
export const CHECKBOX_TOUCH_TARGET = 48;
