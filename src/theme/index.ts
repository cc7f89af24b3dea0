export { ThemeScope, usePalette } from './ThemeScope';
export { dayPalette, nightPalette, scrimColour, typefaces, type ColourToken } from './tokens';
