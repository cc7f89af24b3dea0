import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette, type ColourToken } from '../theme';
import { Glyph, type GlyphShape } from './Glyph';
import { Txt, type TextTone } from './Txt';

const looks = {
  primary: { box: 'bg-primary', tone: 'onPrimary', glyph: 'primary-foreground' },
  tinted: { box: 'bg-accent', tone: 'onAccent', glyph: 'accent-foreground' },
  outline: { box: 'border border-input', tone: 'foreground', glyph: 'foreground' },
  danger: { box: 'border border-destructive', tone: 'destructive', glyph: 'destructive' },
  link: { box: '', tone: 'primary', glyph: 'primary' },
  plain: { box: '', tone: 'foreground', glyph: 'foreground' },
  quiet: { box: '', tone: 'muted', glyph: 'muted-foreground' },
} as const satisfies Record<string, { box: string; tone: TextTone; glyph: ColourToken }>;

export type ButtonLook = keyof typeof looks;

interface PushButtonProps {
  label: string;
  /** The accessible name, where the label alone would not say which one this is. */
  name?: string;
  onPress(): void;
  look?: ButtonLook;
  icon?: GlyphShape;
  /** Puts the icon over a smaller label, so that three fit across a footer. */
  stacked?: boolean;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function PushButton({
  label,
  name = label,
  onPress,
  look = 'primary',
  icon,
  stacked,
  disabled,
  busy,
  className = '',
}: PushButtonProps): ReactElement {
  const { box, tone, glyph } = looks[look];
  const palette = usePalette();
  const layout = stacked ? 'gap-0.5 px-1 py-1.5' : 'flex-row gap-2 px-4 py-2';
  return (
    <Pressable
      role="button"
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 max-w-full items-center justify-center rounded-xl active:opacity-70 ${layout} ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[glyph]} />
      ) : (
        icon && <Glyph icon={icon} colour={glyph} />
      )}
      <Txt variant={stacked ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Pressable>
  );
}

interface GlyphButtonProps {
  name: string;
  icon: GlyphShape;
  onPress(): void;
  look?: ButtonLook;
  size?: number;
  disabled?: boolean;
}

export function GlyphButton({
  name,
  icon,
  onPress,
  look = 'plain',
  size = 24,
  disabled,
}: GlyphButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={name}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${looks[look].box} ${disabled ? 'opacity-40' : ''}`}
    >
      <Glyph icon={icon} size={size} colour={looks[look].glyph} />
    </Pressable>
  );
}
