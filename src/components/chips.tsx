import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Glyph, type GlyphShape } from './Glyph';
import { Txt } from './Txt';

interface PillProps {
  label: string;
  name?: string;
  role?: 'radio' | 'checkbox' | 'tab' | 'button';
  on?: boolean;
  trailingIcon?: GlyphShape;
  onPress(): void;
  className?: string;
}

/** The filter chip: outlined, and solid when on. */
export function Pill({
  label,
  name = label,
  role = 'button',
  on = false,
  trailingIcon,
  onPress,
  className = '',
}: PillProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={name}
      accessibilityHint={name.includes(label) ? undefined : label}
      aria-selected={role === 'tab' ? on : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? on : undefined}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1 active:opacity-70 ${on ? 'border-primary bg-primary' : 'border-input bg-card'} ${className}`}
    >
      {on && role === 'checkbox' && <Glyph icon={Check} size={16} colour="primary-foreground" />}
      <Txt variant="label" tone={on ? 'onPrimary' : 'foreground'} className="shrink">
        {label}
      </Txt>
      {trailingIcon && (
        <Glyph icon={trailingIcon} size={16} colour={on ? 'primary-foreground' : 'foreground'} />
      )}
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
    <View className={`rounded-full px-2.5 py-1 ${tintFills[tint]}`}>
      <Txt variant="tag" tone={tint} testID={testID}>
        {label}
      </Txt>
    </View>
  );
}
