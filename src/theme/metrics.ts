export const space = { gutter: 20, cardPadding: 16, cardGap: 12, sectionGap: 16 };

export const radius = { tag: 6, control: 14, card: 18, panel: 24, pill: 999 };

export const durationMs = { fade: 200, reorder: 300, pulse: 1200, finishLongPress: 1500 };

export const MIN_TARGET_SIZE = 44;

export const MAX_FONT_SCALE = 2;
/** The limit for tags, and for bars that do not scroll, so that the content keeps most of the screen. */
export const MAX_COMPACT_FONT_SCALE = 1.4;
/** Times and marks stop growing here, so that a name keeps some width beside them. */
export const MAX_FIGURE_FONT_SCALE = 1.3;
