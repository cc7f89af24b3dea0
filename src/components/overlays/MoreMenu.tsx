import { msg } from '@lingui/core/macro';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactElement } from 'react';
import { useLocale } from '../../hooks';
import { GlyphButton } from '../buttons';
import { MenuSheet, type MenuChoice } from './sheets';

interface MoreMenuProps {
  title: string;
  choices: MenuChoice[];
  onOpen?(): void;
}

/** A detail header's More button and its menu. */
export function MoreMenu({ title, choices, onOpen }: MoreMenuProps): ReactElement {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  return (
    <>
      <GlyphButton
        name={t(msg`More`)}
        icon={EllipsisVertical}
        onPress={() => {
          onOpen?.();
          setOpen(true);
        }}
      />
      <MenuSheet open={open} title={title} choices={choices} onClose={() => setOpen(false)} />
    </>
  );
}
