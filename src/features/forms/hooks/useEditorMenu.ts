import Copy from 'lucide-react-native/icons/copy';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import History from 'lucide-react-native/icons/history';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { OpenedForm } from '../../../application/openForm';
import { useAttempt, type MenuChoice } from '../../../components';
import { useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import { canMarkAsSent, type Delivery } from '../../delivery';
import { useFormRemoval } from './useFormRemoval';

export interface EditorMenu {
  choices: MenuChoice[];
  moving: boolean;
  stopMoving(): void;
}

/** Wraps an action so that it runs only once a condition holds. */
export type Guard = (action: () => unknown) => () => void;

/** What More offers. */
export function useEditorMenu(
  opened: OpenedForm,
  delivery: Delivery,
  onceSaved: Guard,
  onceValid: Guard,
): EditorMenu {
  const { form, definition } = opened;
  const stack = useStack();
  const { copy } = useService('forms');
  const { attempt } = useAttempt();
  const deleteForm = useFormRemoval();
  const [moving, setMoving] = useState(false);

  const openCopy = (how: 'duplicate' | 'followOn'): (() => void) =>
    onceSaved(() =>
      attempt('Could not save', async () =>
        stack.replace('FormEditor', { formId: (await copy[how](form.id)).id }),
      ),
    );
  const followOn = definition.followOn?.(form.data, form.number);

  const choices: (MenuChoice | false | undefined)[] = [
    { label: 'Duplicate', icon: Copy, run: openCopy('duplicate') },
    followOn && { label: followOn.label, icon: FilePlus, run: openCopy('followOn') },
    { label: 'Share', icon: Share, run: onceValid(delivery.share) },
    canMarkAsSent(opened) && {
      label: 'Mark as sent',
      icon: MailCheck,
      run: onceValid(delivery.markAsSent),
    },
    { label: 'Move', icon: FolderInput, run: onceSaved(() => setMoving(true)) },
    { label: 'History', icon: History, run: () => stack.navigate('History', { formId: form.id }) },
    {
      label: 'Delete',
      icon: Trash2,
      destructive: true,
      run: async () => (await deleteForm(form.id)) && stack.goBack(),
    },
  ];
  return {
    choices: choices.filter(choice => !!choice),
    moving,
    stopMoving: () => setMoving(false),
  };
}
