import { msg } from '@lingui/core/macro';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Files from 'lucide-react-native/icons/files';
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
import {
  listBillingChoices,
  useBillingActions,
  usePaymentTargetQuestion,
  type BillingActions,
} from '../../billing';
import type { Delivery } from '../../delivery';
import { isWorkOrderForm, type WorkOrderForm } from '../../form-types/domain';
import { copyFormToken } from '../application/CopyFormUseCase';
import { voidFormToken } from '../application/VoidFormUseCase';
import { useFormRemoval } from './useFormRemoval';
import { useStartInvoice } from './useStartInvoice';

export interface EditorMenu {
  choices: MenuChoice[];
  billing: BillingActions;
  moving: boolean;
  /** Saves, which also brings the choices up to date with the last keystroke. */
  prepareMenu(): void;
  stopMoving(): void;
}

/** What More offers. */
export function useEditorMenu({ form, definition }: OpenedForm, delivery: Delivery): EditorMenu {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const copyForm = useService(copyFormToken);
  const voidForm = useService(voidFormToken);
  const ask = useAskUser();
  const { attempt } = useAttempt();
  const deleteForm = useFormRemoval();
  const billing = useBillingActions(form, delivery.prompts);
  const startInvoice = useStartInvoice(delivery.prompts);
  const askPaymentTarget = usePaymentTargetQuestion();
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
      await attempt(t(msg`Could not save`), async () => {
        const paymentTargetId = await askPaymentTarget(form, 'void');
        if (paymentTargetId !== undefined) {
          await voidForm.execute(form.id, true, paymentTargetId);
        }
      });
    }
  };

  const listInvoiceChoices = ({ id, data, signatures }: WorkOrderForm): (MenuChoice | false)[] => [
    data.kind !== 'invoice' && {
      label: t(msg`Create invoice`),
      icon: FilePlus,
      run: () => startInvoice([id]),
    },
    data.kind !== 'invoice' &&
      signatures.length > 0 && {
        label: t(msg`Invoice several forms`),
        icon: Files,
        run: () => stack.navigate('NewInvoice', { sourceId: id }),
      },
  ];

  const followOn = !form.voidedOn && definition.followOn?.(form.data);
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
    ...(isWorkOrderForm(form) && !form.voidedOn
      ? [...listInvoiceChoices(form), ...listBillingChoices(form, billing, locale)]
      : []),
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
    billing,
    moving,
    prepareMenu: useService(formSessionsToken).flushChanges,
    stopMoving: () => setMoving(false),
  };
}
