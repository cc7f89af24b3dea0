import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Txt } from '../Txt';

export interface LabelProps {
  label: string;
  /** The accessible name, where the label alone would not say which row this is. */
  spoken?: string;
  /** Keeps the label for screen readers only. */
  unlabelled?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** A label above a control, and its error or hint below. */
export function Labelled({
  label,
  unlabelled,
  hint,
  error,
  className = '',
  children,
  ref,
}: LabelProps & { children: ReactNode; ref?: Ref<View> }): ReactElement {
  return (
    <View ref={ref} className={`gap-1.5 ${className}`}>
      {!unlabelled && (
        <Txt aria-hidden variant="label" tone="muted">
          {label}
        </Txt>
      )}
      {children}
      {error ? (
        <Txt role="alert" aria-live="polite" variant="small" tone="destructive">
          {error}
        </Txt>
      ) : hint ? (
        <Txt variant="small" tone="muted">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

/** A label inside the box of an `unlabelled` control. Pass it as `leading`. */
export function InlineLabel({ text }: { text: string }): ReactElement {
  return (
    <Txt aria-hidden variant="label" tone="muted" className="-mr-1 pl-3">
      {text}
    </Txt>
  );
}

export const boxClasses = (error?: string, focused = false): string =>
  `min-h-12 flex-row items-center rounded-xl border bg-card ${error ? 'border-destructive' : focused ? 'border-primary' : 'border-input'}`;
