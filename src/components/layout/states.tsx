import { msg } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { describeError } from '../../domain/errors';
import { useLocale, type Loadable } from '../../hooks';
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
  const { t } = useLocale();
  return (
    <View className="grow items-center justify-center p-12">
      <ActivityIndicator aria-label={t(msg`Loading`)} size="large" color={usePalette().primary} />
    </View>
  );
}

interface WhenLoadedProps<Data> {
  source: Loadable<Data>;
  /** Such as "Could not open this form". */
  errorTitle: string;
  children(data: Data): ReactNode;
}

/** Shows the loading and error states of a read, so that a failed one never looks empty. */
export function WhenLoaded<Data>({
  source,
  errorTitle,
  children,
}: WhenLoadedProps<Data>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  if (source.data !== undefined) {
    return children(source.data);
  }
  return source.error ? (
    <ScrollBody>
      <BlankSlate
        icon={TriangleAlert}
        title={errorTitle}
        text={describeError(source.error, locale)}
      >
        <PushButton label={t(msg`Retry`)} onPress={source.refetch} />
        <RepairButton error={source.error} onRepaired={source.refetch} />
      </BlankSlate>
    </ScrollBody>
  ) : (
    <Waiting />
  );
}
