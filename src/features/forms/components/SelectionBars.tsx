import { msg, plural } from '@lingui/core/macro';
import FileArchive from 'lucide-react-native/icons/file-archive';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionBar,
  GlyphButton,
  PinnedTextScope,
  ProgressOverlay,
  PushButton,
  Txt,
} from '../../../components';
import { formatInteger } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import { DeliveryOverlays } from '../../delivery';
import { useFormRemoval } from '../hooks/useFormRemoval';
import type { FormSelection } from '../hooks/useFormSelection';
import { useSelectionActions } from '../hooks/useSelectionActions';

interface SelectionHeadingProps {
  selection: FormSelection;
  /** Matches the height of the heading that it replaces, so that no row moves under the finger. */
  className: string;
}

/** A list's heading in selection mode. Forms are deleted one at a time, each after its own question. */
export function SelectionHeading({ selection, className }: SelectionHeadingProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const removeForm = useFormRemoval();
  const count = selection.selectedRows.length;
  const formattedCount = formatInteger(count, locale);
  const deleteSelectedForm = async (): Promise<void> => {
    const [row] = selection.selectedRows;
    if (row && (await removeForm(row.id))) {
      selection.stopSelecting();
    }
  };
  return (
    <View className={`w-full max-w-3xl flex-row items-center gap-1 self-center px-2 ${className}`}>
      <GlyphButton name={t(msg`Stop selecting`)} icon={X} onPress={selection.stopSelecting} />
      <PinnedTextScope>
        <Txt role="heading" aria-live="polite" variant="title" className="flex-1">
          {t(
            msg`${plural(count, { one: `${formattedCount} selected`, other: `${formattedCount} selected` })}`,
          )}
        </Txt>
      </PinnedTextScope>
      <GlyphButton
        name={t(msg`Delete form`)}
        icon={Trash2}
        disabled={count !== 1}
        onPress={deleteSelectedForm}
      />
      <GlyphButton name={t(msg`Select all`)} icon={ListChecks} onPress={selection.selectListed} />
    </View>
  );
}

/** A list's footer in selection mode. Render it last, so that its progress covers the screen. */
export function SelectionFooter({ selection }: { selection: FormSelection }): ReactElement {
  const { t } = useLocale();
  const actions = useSelectionActions(selection);
  const button = {
    stacked: true,
    className: 'grow',
    disabled: selection.selectedRows.length === 0,
  };
  return (
    <>
      <ActionBar>
        <PushButton
          {...button}
          label={t(msg`Export`)}
          icon={FileArchive}
          look="tinted"
          onPress={actions.exportForms}
        />
        <PushButton
          {...button}
          label={t(msg`Share`)}
          icon={Share}
          look="tinted"
          onPress={actions.shareForms}
        />
        <PushButton
          {...button}
          label={t(msg({ message: 'E-mail', context: 'action' }))}
          icon={Mail}
          onPress={actions.emailForms}
        />
      </ActionBar>
      <DeliveryOverlays
        sender={{ recipientQuestion: actions.recipientQuestion, progress: undefined }}
      />
      {actions.progress !== undefined && (
        <ProgressOverlay
          label={t(msg`Making the PDFs…`)}
          done={actions.progress}
          onCancel={actions.cancelTask}
        />
      )}
    </>
  );
}
