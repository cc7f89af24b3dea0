import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { tintFills, type Tint } from './chips';
import { useIsSingleColumn } from './fontScale';
import { Glyph, GlyphTile, type GlyphShape } from './Glyph';
import { Txt } from './Txt';

const cardClasses = 'rounded-2xl border border-border bg-card p-4';

export function Panel({
  children,
  className = '',
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return <View className={`gap-4 ${cardClasses} ${className}`}>{children}</View>;
}

export function PressableCard({ className = '', ...pressable }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`${cardClasses} active:opacity-70 ${className}`}
      {...pressable}
    />
  );
}

export function GroupHeading({
  title,
  className = '',
}: {
  title: string;
  className?: string;
}): ReactElement {
  return (
    <Txt
      role="heading"
      aria-level={2}
      variant="overline"
      tone="muted"
      className={`px-1 ${className}`}
    >
      {title}
    </Txt>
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
      <GroupHeading title={title} />
      {bare ? children : <Panel>{children}</Panel>}
    </View>
  );
}

interface IconRowProps {
  icon: GlyphShape;
  alarm?: boolean;
  label: string;
  /** The muted second line. */
  value?: string;
  /** Shown under the value. */
  children?: ReactNode;
}

/** An icon tile beside a label and a value. Large text takes the tile's width. */
export function IconRow({ icon, alarm, label, value, children }: IconRowProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View className="flex-row items-center gap-3">
      {!isSingleColumn && <GlyphTile icon={icon} alarm={alarm} />}
      <View className="flex-1">
        <Txt variant="strong">{label}</Txt>
        {value ? (
          <Txt variant="small" tone="muted">
            {value}
          </Txt>
        ) : null}
        {children}
      </View>
    </View>
  );
}

interface LinkRowProps extends IconRowProps {
  /** The accessible name, if it differs from `label`. */
  name?: string;
  onPress(): void;
}

/** A card that opens another screen. */
export function LinkRow({ name, onPress, ...row }: LinkRowProps): ReactElement {
  return (
    <PressableCard
      aria-label={name ?? row.label}
      accessibilityHint={row.value}
      onPress={() => onPress()}
      className="flex-row items-center gap-2"
    >
      <View className="flex-1">
        <IconRow {...row} />
      </View>
      <Glyph icon={ChevronRight} colour="muted-foreground" />
    </PressableCard>
  );
}

interface CalloutProps {
  icon: GlyphShape;
  text: string;
  tint?: Tint;
  /** Buttons under the text. Give each `grow`. */
  children?: ReactNode;
}

export function Callout({ icon, text, tint = 'info', children }: CalloutProps): ReactElement {
  return (
    <View className={`gap-3 rounded-xl p-3 ${tintFills[tint]}`}>
      <View className="flex-row items-center gap-3">
        <Glyph icon={icon} colour={`${tint}-foreground`} />
        <Txt variant="small" tone={tint} className="flex-1">
          {text}
        </Txt>
      </View>
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </View>
  );
}
