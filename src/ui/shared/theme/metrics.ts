export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADIUS = { control: 12, card: 16, button: 20, sheet: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
