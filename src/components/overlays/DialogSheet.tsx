import { msg } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useLocale } from '../../hooks';
import { PushButton } from '../buttons';
import { Glyph } from '../Glyph';
import { Txt } from '../Txt';
import type { DialogRequest } from './DialogQueue';
import { ModalLayer } from './ModalLayer';
import { SheetCard } from './SheetCard';
import { useDoubleTapGuard } from './useDoubleTapGuard';

function DialogLink({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 rounded-xl bg-caution px-3 py-2 active:opacity-70"
    >
      <Txt variant="label" tone="caution" className="flex-1">
        {label}
      </Txt>
      <Glyph icon={ChevronRight} colour="caution-foreground" />
    </Pressable>
  );
}

interface DialogSheetProps {
  dialog: DialogRequest<unknown>;
  /** Called once the sheet has gone. */
  onAnswer(answer: unknown): void;
}

export function DialogSheet({ dialog, onAnswer }: DialogSheetProps): ReactElement {
  const { t } = useLocale();
  const { title, message, links = [], buttons } = dialog;
  const [result, setResult] = useState<{ answer: unknown }>();
  const isGuarded = useDoubleTapGuard();
  const closeSheet = (answer?: unknown): void => setResult(first => first ?? { answer });

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalLayer
      open={result === undefined}
      title={title}
      onClose={() => closeSheet()}
      onClosed={() => onAnswer(result?.answer)}
    >
      <SheetCard
        title={title}
        onClose={() => !isGuarded && closeSheet()}
        actions={
          <>
            {buttons.map(({ label, answer, destructive }, index) => (
              <PushButton
                key={label}
                label={label}
                look={destructive ? 'danger' : index === 0 ? 'primary' : 'tinted'}
                disabled={destructive && isGuarded}
                onPress={() => closeSheet(answer)}
              />
            ))}
            <PushButton
              label={dialog.dismissLabel ?? (buttons.length > 0 ? t(msg`Cancel`) : t(msg`OK`))}
              look={buttons.length > 0 ? 'outline' : 'primary'}
              onPress={closeSheet}
            />
          </>
        }
      >
        {message ? <Txt tone="muted">{message}</Txt> : null}
        {links.length > 0 && (
          <View className="gap-2">
            {links.map(({ label, answer }, index) => (
              <DialogLink key={index} label={label} onPress={() => closeSheet(answer)} />
            ))}
          </View>
        )}
      </SheetCard>
    </ModalLayer>
  );
}
