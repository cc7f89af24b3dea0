import type { ComponentProps, ReactElement } from 'react';
import { Txt } from '../Txt';

/** A 48 pt target that is one text view, for lists in which every native view counts. */
export function PressableText({
  className = '',
  ...text
}: ComponentProps<typeof Txt>): ReactElement {
  return (
    <Txt
      role="button"
      variant="label"
      accessible
      suppressHighlighting
      className={`min-w-12 max-w-full py-3.5 active:opacity-60 ${className}`}
      {...text}
    />
  );
}
