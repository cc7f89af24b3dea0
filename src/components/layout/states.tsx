import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Loadable } from '../../hooks';
import { usePalette } from '../../theme';
import { PushButton } from '../buttons';
import { Glyph, type GlyphShape } from '../Glyph';
import { Txt } from '../Txt';
import { RepairButton } from './RepairButton';
import { ScrollBody } from './ScrollBody';

interface BlankSlateProps {
  icon: GlyphShape;
  title?: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

export function BlankSlate({ icon, title, text, children }: BlankSlateProps): ReactElement {
  return (
    <View className="w-full max-w-sm items-center gap-3 self-center px-4 py-12">
      <View className="h-16 w-16 items-center justify-center rounded-2xl bg-accent">
        <Glyph icon={icon} size={32} colour="accent-foreground" />
      </View>
      {title ? (
        <Txt variant="title" className="text-center">
          {title}
        </Txt>
      ) : null}
      <Txt tone="muted" className="text-center">
        {text}
      </Txt>
      {children ? <View className="mt-2 gap-2 self-stretch">{children}</View> : null}
    </View>
  );
}

export function Waiting(): ReactElement {
  return (
    <View className="grow items-center justify-center p-12">
      <ActivityIndicator aria-label="Loading" size="large" color={usePalette().primary} />
    </View>
  );
}

interface WhenLoadedProps<Data> {
  source: Loadable<Data>;
  /** Completes "Could not open …". */
  what: string;
  children(data: Data): ReactNode;
}

/** Shows the loading and error states of a read, so that a failed one never looks empty. */
export function WhenLoaded<Data>({ source, what, children }: WhenLoadedProps<Data>): ReactNode {
  if (source.data !== undefined) {
    return children(source.data);
  }
  return source.error ? (
    <ScrollBody>
      <BlankSlate icon={TriangleAlert} title={`Could not open ${what}`} text={source.error.message}>
        <PushButton label="Retry" onPress={source.refetch} />
        <RepairButton error={source.error} onRepaired={source.refetch} />
      </BlankSlate>
    </ScrollBody>
  ) : (
    <Waiting />
  );
}
