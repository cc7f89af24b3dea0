import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { tintFills, type Tint } from './chips';
import { Glyph, GlyphTile, type GlyphShape } from './Glyph';
import { Txt } from './Txt';

export function Panel({
  children,
  className = '',
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return (
    <View className={`gap-4 rounded-2xl border border-border bg-card p-4 ${className}`}>
      {children}
    </View>
  );
}

interface TitledGroupProps {
  title: string;
  /** For content that brings its own cards. */
  bare?: boolean;
  children: ReactNode;
}

/** A section: a muted heading over a card. */
export function TitledGroup({ title, bare, children }: TitledGroupProps): ReactElement {
  return (
    <View className="gap-2">
      <Txt role="heading" aria-level={2} variant="overline" tone="muted" className="px-1">
        {title}
      </Txt>
      {bare ? children : <Panel>{children}</Panel>}
    </View>
  );
}

interface LinkRowProps {
  icon: GlyphShape;
  label: string;
  name?: string;
  /** The muted second line. */
  value?: string;
  onPress(): void;
  /** Shown under the value. */
  children?: ReactNode;
}

/** A settings row. */
export function LinkRow({
  icon,
  label,
  name = label,
  value,
  onPress,
  children,
}: LinkRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={name}
      accessibilityHint={value}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 rounded-2xl border border-border bg-card p-4 active:opacity-70"
    >
      <GlyphTile icon={icon} />
      <View className="flex-1">
        <Txt variant="strong">{label}</Txt>
        {value ? (
          <Txt variant="small" tone="muted">
            {value}
          </Txt>
        ) : null}
        {children}
      </View>
      <Glyph icon={ChevronRight} colour="muted-foreground" />
    </Pressable>
  );
}

export function Callout({
  icon,
  text,
  tint = 'info',
}: {
  icon: GlyphShape;
  text: string;
  tint?: Tint;
}): ReactElement {
  return (
    <View className={`flex-row items-center gap-3 rounded-xl p-3 ${tintFills[tint]}`}>
      <Glyph icon={icon} colour={`${tint}-foreground`} />
      <Txt variant="small" tone={tint} className="flex-1">
        {text}
      </Txt>
    </View>
  );
}
