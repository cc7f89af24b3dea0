import { msg } from '@lingui/core/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks';
import { GlyphButton } from '../buttons';
import { PinnedTextScope } from '../fontScale';
import { Txt } from '../Txt';

interface TabHeadingProps {
  title: string;
  subtitle: string;
  add?: { name: string; onPress(): void };
}

export function TabHeading({ title, subtitle, add }: TabHeadingProps): ReactElement {
  return (
    <View className="w-full max-w-3xl flex-row items-center gap-3 self-center px-6 py-4">
      <View className="flex-1">
        <PinnedTextScope>
          <Txt role="heading" variant="screenTitle">
            {title}
          </Txt>
          <Txt variant="small" tone="muted">
            {subtitle}
          </Txt>
        </PinnedTextScope>
      </View>
      {add && <GlyphButton {...add} icon={Plus} look="primary" />}
    </View>
  );
}

interface DetailHeadingProps {
  title: string;
  onBack(): void;
  /** One GlyphButton. */
  trailing?: ReactNode;
  /** Shown in a row under the title. */
  children?: ReactNode;
}

export function DetailHeading({
  title,
  onBack,
  trailing,
  children,
}: DetailHeadingProps): ReactElement {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center gap-1 border-b border-border px-2 py-1.5">
      <GlyphButton name={t(msg`Back`)} icon={ArrowLeft} onPress={onBack} />
      <View className="flex-1">
        <PinnedTextScope>
          <Txt role="heading" variant="title" numberOfLines={2} className="text-center">
            {title}
          </Txt>
          {children ? (
            <View className="flex-row flex-wrap items-center justify-center gap-x-2">
              {children}
            </View>
          ) : null}
        </PinnedTextScope>
      </View>
      <View className="w-12">{trailing}</View>
    </View>
  );
}
