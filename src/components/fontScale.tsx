import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** The largest scale that the layouts are tested at. It is also Android's maximum. */
export const maxContentFontScale = 2;
const maxPinnedFontScale = 1.2;
/** The narrowest window, in points at a font scale of 1, that fits two columns of text. */
const minTwoColumnWidth = 280;

const MaxFontScaleContext = createContext(maxContentFontScale);

/** The `maxFontSizeMultiplier` for text at this position in the tree. */
export const useMaxFontScale = (): number => useContext(MaxFontScaleContext);

/** Limits text growth in a bar that does not scroll, so that it leaves room for the content. */
export function PinnedTextScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <MaxFontScaleContext.Provider value={maxPinnedFontScale}>
      {children}
    </MaxFontScaleContext.Provider>
  );
}

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale());
}

/** True when the text is so large for the window that it needs the full width. */
export function useIsSingleColumn(): boolean {
  return useWindowDimensions().width / useFontScale() < minTwoColumnWidth;
}
