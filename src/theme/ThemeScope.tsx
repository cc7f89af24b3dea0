import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { dayPalette, nightPalette, type Palette } from './tokens';

const PaletteContext = createContext<Palette | null>(null);

/** The colours in force, for props that take no class name. */
export function usePalette(): Palette {
  return useContext(PaletteContext) ?? dayPalette;
}

const channels = (hex: string): string =>
  [1, 3, 5].map(start => parseInt(hex.slice(start, start + 2), 16)).join(' ');

interface ThemeScopeProps {
  /** Fixes the colours, as the white signature pad does. Otherwise they follow the system. */
  palette?: Palette;
  children: ReactNode;
}

/** Fills its parent and sets the colour tokens. A modal needs its own, as it has its own root. */
export function ThemeScope({ palette, children }: ThemeScopeProps): ReactElement {
  const inherited = useContext(PaletteContext);
  const system = useColorScheme() === 'dark' ? nightPalette : dayPalette;
  const colours = palette ?? inherited ?? system;
  const style = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colours).map(([token, hex]) => [`--${token}`, channels(hex)]),
        ),
      ),
    [colours],
  );
  return (
    <PaletteContext.Provider value={colours}>
      <View className="flex-1" style={style}>
        {children}
      </View>
    </PaletteContext.Provider>
  );
}
