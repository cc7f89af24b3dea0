import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Glyph, type GlyphShape } from './Glyph';
import { Txt } from './Txt';

const pillLooks = {
  off: { box: 'border-input bg-card', tone: 'foreground', glyph: 'muted-foreground' },
  on: { box: 'border-primary bg-primary', tone: 'onPrimary', glyph: 'primary-foreground' },
  alarm: {
    box: 'border-destructive bg-destructive',
    tone: 'onPrimary',
    glyph: 'primary-foreground',
  },
} as const;

interface PillProps {
  label: string;
  name?: string;
  role?: 'radio' | 'checkbox' | 'tab' | 'button';
  on?: boolean;
  /** Red while on, for an answer such as Fail. */
  alarm?: boolean;
  leadingIcon?: GlyphShape;
  onPress(): void;
  className?: string;
}

/** The filter chip: outlined, and solid when on. */
export function Pill({
  label,
  name = label,
  role = 'button',
  on = false,
  alarm,
  leadingIcon,
  onPress,
  className = '',
}: PillProps): ReactElement {
  const selectedLook = alarm ? pillLooks.alarm : pillLooks.on;
  const { box, tone, glyph } = on ? selectedLook : pillLooks.off;
  return (
    <Pressable
      role={role}
      aria-label={name}
      accessibilityHint={name.includes(label) ? undefined : label}
      aria-selected={role === 'tab' ? on : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? on : undefined}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1 active:opacity-70 ${box} ${className}`}
    >
      {leadingIcon && (
        <View className="-ml-1">
          <Glyph icon={leadingIcon} size={16} colour={glyph} />
        </View>
      )}
      <Txt variant="label" tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Pressable>
  );
}

interface PillGroupProps {
  name: string;
  role?: 'radiogroup' | 'tablist' | 'group';
  children: ReactNode;
}

export function PillGroup({ name, role = 'group', children }: PillGroupProps): ReactElement {
  return (
    <View role={role} aria-label={name} className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}

export const tintFills = {
  caution: 'bg-caution',
  info: 'bg-info',
  success: 'bg-success',
  alarm: 'bg-alarm',
} as const;
export type Tint = keyof typeof tintFills;

/** The status chip. */
export function TintTag({
  label,
  tint,
  testID,
}: {
  label: string;
  tint: Tint;
  testID?: string;
}): ReactElement {
  return (
    <View className={`max-w-full rounded-full px-2.5 py-1 ${tintFills[tint]}`}>
      <Txt variant="tag" tone={tint} testID={testID}>
        {label}
      </Txt>
    </View>
  );
}
