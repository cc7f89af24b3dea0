import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette, type ColourToken } from '../theme';

export type GlyphShape = LucideIcon;

interface GlyphProps {
  icon: GlyphShape;
  /** 24 in headers, 20 in rows, 16 inline. */
  size?: number;
  colour?: ColourToken;
}

export const Glyph = memo(function GlyphView({
  icon: Shape,
  size = 20,
  colour = 'foreground',
}: GlyphProps): ReactElement {
  return <Shape size={size} color={usePalette()[colour]} />;
});

export function GlyphTile({
  icon,
  alarm = false,
}: {
  icon: GlyphShape;
  alarm?: boolean;
}): ReactElement {
  return (
    <View
      className={`h-11 w-11 items-center justify-center rounded-xl ${alarm ? 'bg-alarm' : 'bg-accent'}`}
    >
      <Glyph icon={icon} colour={alarm ? 'alarm-foreground' : 'accent-foreground'} />
    </View>
  );
}
