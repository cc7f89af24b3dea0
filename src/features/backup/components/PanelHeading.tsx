import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GlyphTile, Txt, type GlyphShape } from '../../../components';

interface PanelHeadingProps {
  icon: GlyphShape;
  title: string;
  subtitle?: string;
}

export function PanelHeading({ icon, title, subtitle }: PanelHeadingProps): ReactElement {
  return (
    <View aria-live="polite" className="flex-row items-center gap-3">
      <GlyphTile icon={icon} />
      <View className="flex-1">
        <Txt variant="strong">{title}</Txt>
        {subtitle ? (
          <Txt variant="small" tone="muted">
            {subtitle}
          </Txt>
        ) : null}
      </View>
    </View>
  );
}
