import { msg } from '@lingui/core/macro';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileArchive from 'lucide-react-native/icons/file-archive';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { GlyphButton, MenuSheet, type MenuChoice } from '../../../components';
import type { Locale } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import type { FormSelection } from '../hooks/useFormSelection';

interface ListActions {
  selection: FormSelection;
  openExport(): void;
}

/** What every list of forms offers in its menu. */
export const buildListChoices = (
  { selection, openExport }: ListActions,
  { t }: Locale,
): MenuChoice[] => [
  { label: t(msg`Select forms`), icon: ListChecks, run: selection.startSelecting },
  { label: t(msg`Export records`), icon: FileArchive, run: openExport },
];

export function ListMenu(actions: ListActions): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <GlyphButton
        name={t(msg`Select or export`)}
        icon={EllipsisVertical}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        open={isOpen}
        title={t(msg`Forms`)}
        choices={buildListChoices(actions, locale)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
