import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useMaxFontScale } from './fontScale';

const variants = {
  screenTitle: 'font-bold text-2xl',
  title: 'font-bold text-lg',
  strong: 'font-semibold text-base',
  body: 'font-sans text-base',
  label: 'font-medium text-sm',
  small: 'font-sans text-sm',
  overline: 'font-semibold text-sm uppercase tracking-wide',
  tag: 'font-semibold text-xs',
} as const;

const tones = {
  foreground: 'text-foreground',
  muted: 'text-muted-foreground',
  primary: 'text-primary',
  destructive: 'text-destructive',
  onPrimary: 'text-primary-foreground',
  onAccent: 'text-accent-foreground',
  caution: 'text-caution-foreground',
  info: 'text-info-foreground',
  success: 'text-success-foreground',
  alarm: 'text-alarm-foreground',
} as const;

export type TextTone = keyof typeof tones;

interface TxtProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
}

/** All of the app's text. `className` is for layout only. */
export function Txt({
  variant = 'body',
  tone = 'foreground',
  className = '',
  ...rest
}: TxtProps): ReactElement {
  const maxFontScale = useMaxFontScale();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      className={`${variants[variant]} ${tones[tone]} ${className}`}
      {...rest}
    />
  );
}
