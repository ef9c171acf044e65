/** The glyphs for 1/8 to 7/8, in ascending order: index n holds (n + 1)/8. */
export const EIGHTH_GLYPHS = ['⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'] as const;

export type EighthGlyph = (typeof EIGHTH_GLYPHS)[number];
