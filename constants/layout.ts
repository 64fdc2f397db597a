// Sizes in points and durations in milliseconds.

export const CONTROL_HEIGHT = 44;
export const CONTROL_RADIUS = 9;
export const CARD_RADIUS = 14;
export const SCREEN_PADDING = 12;
export const TOP_BAR_HEIGHT = 56;
export const SHORT_SCREEN_HEIGHT = 700;
export const TILE_SIZE = 44;

export const SHEET_DURATION_MS = 160;
export const SEARCH_DEBOUNCE_MS = 150;
export const OVERLAY_DISMISS_DELAY_MS = 1200;

export const ABSOLUTE_FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;
export const FLEX_FILL = { flex: 1 } as const;
