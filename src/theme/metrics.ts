export const space = { gutter: 20, cardPadding: 16, cardGap: 12, sectionGap: 16 };

export const radius = { tag: 6, control: 14, card: 18, panel: 24, pill: 999 };

export const durationMs = { fade: 200, reorder: 300, pulse: 1200, finishLongPress: 1500 };

export const MIN_TARGET_SIZE = 44;
