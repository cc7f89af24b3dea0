import { msg } from '@lingui/core/macro';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import History from 'lucide-react-native/icons/history';
import Languages from 'lucide-react-native/icons/languages';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { formSessionsToken } from '../../../application/sharedTokens';
import { useAskUser, useAttempt, type MenuChoice } from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { useLocale, useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import type { Delivery } from '../../delivery';
import { copyFormToken } from '../application/CopyFormUseCase';
import { voidFormToken } from '../application/VoidFormUseCase';
import { useFormRemoval } from './useFormRemoval';

export interface EditorMenu {
  choices: MenuChoice[];
  moving: boolean;
  /** Saves, which also brings the choices up to date with the last keystroke. */
  prepareMenu(): void;
  stopMoving(): void;
}

/** What More offers. */
export function useEditorMenu({ form, definition }: OpenedForm, delivery: Delivery): EditorMenu {
  const { t } = useLocale();
  const stack = useStack();
  const copyForm = useService(copyFormToken);
  const voidForm = useService(voidFormToken);
  const ask = useAskUser();
  const { attempt } = useAttempt();
  const deleteForm = useFormRemoval();
  const [moving, setMoving] = useState(false);

  const openCopy = (createCopy: () => Promise<FieldForm>): unknown =>
    attempt(t(msg`Could not save`), async () =>
      stack.replace('FormEditor', { formId: (await createCopy()).id }),
    );

  const confirmVoid = async (): Promise<void> => {
    const isConfirmed = await ask({
      title: t(msg`Void ${{ number: form.number }}?`),
      message: t(
        msg`It stays in your records, marked VOID, and counts in no total. You can undo this.`,
      ),
      yes: t(msg`Void`),
    });
    if (isConfirmed) {
      await attempt(t(msg`Could not save`), () => voidForm.execute(form.id, true));
    }
  };

  const followOn = !form.voidedOn && definition.followOn?.(form.data, form.number);
  const choices: (MenuChoice | false | undefined)[] = [
    {
      label: t(msg`Duplicate`),
      icon: Copy,
      run: () => openCopy(() => copyForm.duplicateForm(form.id)),
    },
    followOn && {
      label: t(followOn.label),
      icon: FilePlus,
      run: () => openCopy(() => copyForm.createFollowOn(form.id)),
    },
    { label: t(msg`Share`), icon: Share, run: delivery.shareForm },
    { label: t(msg`PDF language`), icon: Languages, run: delivery.changeLanguage },
    { label: t(msg`Move`), icon: FolderInput, run: () => setMoving(true) },
    {
      label: t(msg`History`),
      icon: History,
      run: () => stack.navigate('History', { formId: form.id }),
    },
    !form.voidedOn && { label: t(msg`Void`), icon: Ban, run: confirmVoid },
    {
      label: t(msg`Delete`),
      icon: Trash2,
      destructive: true,
      run: async () => (await deleteForm(form.id)) && stack.goBack(),
    },
  ];

  return {
    choices: choices.filter(choice => !!choice),
    moving,
    prepareMenu: useService(formSessionsToken).flushChanges,
    stopMoving: () => setMoving(false),
  };
}
