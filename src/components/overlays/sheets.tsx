import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Glyph, type GlyphShape } from '../Glyph';
import { DetailHeading } from '../layout/headers';
import { ScreenFrame } from '../layout/ScreenFrame';
import { Txt } from '../Txt';
import { DialogOutlet } from './DialogHost';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { SheetCard, type SheetCardProps } from './SheetCard';

export function BottomSheet({
  actions,
  children,
  ...layer
}: ModalLayerProps & SheetCardProps): ReactElement {
  return (
    <ModalLayer {...layer}>
      <SheetCard title={layer.title} actions={actions} onClose={layer.onClose}>
        {children}
      </SheetCard>
      <DialogOutlet isClosing={!layer.open} />
    </ModalLayer>
  );
}

/** A whole screen over the editor, which still reaches the editor's fields. */
export function FullSheet({
  children,
  trailing,
  ...layer
}: ModalLayerProps & { trailing?: ReactNode }): ReactElement {
  return (
    <ModalLayer {...layer}>
      <DialogOutlet isClosing={!layer.open} />
      <ScreenFrame>
        <DetailHeading title={layer.title} onBack={layer.onClose} trailing={trailing} />
        {children}
      </ScreenFrame>
    </ModalLayer>
  );
}

export interface MenuChoice {
  label: string;
  icon: GlyphShape;
  destructive?: boolean;
  /** Runs once the menu has gone. */
  run(): void;
}

type MenuSheetProps = Pick<ModalLayerProps, 'open' | 'title' | 'onClose'> & {
  choices: MenuChoice[];
};

export function MenuSheet({ choices, ...layer }: MenuSheetProps): ReactElement {
  const chosen = useRef<MenuChoice>(null);
  const runChosen = (): void => {
    chosen.current?.run();
    chosen.current = null;
  };
  return (
    <BottomSheet {...layer} onClosed={runChosen}>
      <View>
        {choices.map(choice => (
          <Pressable
            key={choice.label}
            role="button"
            aria-label={choice.label}
            onPress={() => {
              chosen.current = choice;
              layer.onClose();
            }}
            className="min-h-14 flex-row items-center gap-4 active:opacity-60"
          >
            <Glyph
              icon={choice.icon}
              colour={choice.destructive ? 'destructive' : 'muted-foreground'}
            />
            <Txt
              variant="strong"
              tone={choice.destructive ? 'destructive' : 'foreground'}
              className="flex-1"
            >
              {choice.label}
            </Txt>
          </Pressable>
        ))}
      </View>
    </BottomSheet>
  );
}
