import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Glyph, Txt, type GlyphShape } from '../../../components';

interface AddPhotoTileProps {
  label: string;
  icon: GlyphShape;
  disabled: boolean;
  onPress(): void;
}

export function AddPhotoTile({ label, icon, disabled, onPress }: AddPhotoTileProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-20 min-w-32 grow items-center justify-center gap-1 rounded-xl border border-dashed border-input bg-card p-3 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <Glyph icon={icon} size={24} colour="primary" />
      <Txt variant="label" tone="primary" className="text-center">
        {label}
      </Txt>
    </Pressable>
  );
}
