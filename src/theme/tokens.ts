import palettes from './palettes.json';

export type ColourToken = keyof typeof palettes.day;
export type Palette = Record<ColourToken, string>;

export const dayPalette: Palette = palettes.day;
export const nightPalette: Palette = palettes.night;
export const scrimColour = 'rgba(0, 0, 0, 0.5)';

/** PostScript names, which are also the bundled files' names. */
export const typefaces = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;
