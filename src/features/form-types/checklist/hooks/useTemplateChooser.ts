import { msg } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import { useRef, useState } from 'react';
import { useAskUser, useEditorScope, useFieldWriter } from '../../../../components';
import { useCompany, useLocale } from '../../../../hooks';
import { useStack } from '../../../../navigation';
import { builtInChecklists } from '../domain/builtInChecklists';
import type { ChecklistData, ChecklistTemplate } from '../domain/ChecklistData';
import { toChecklistTemplate } from '../domain/checklistText';

interface TemplateChooserModel {
  isOpen: boolean;
  /** The user's own, then the built-in ones. */
  templates: ChecklistTemplate[];
  openSheet(): void;
  closeSheet(): void;
  selectTemplate(template: ChecklistTemplate): void;
  createTemplate(): void;
  /** Call once the sheet has gone, since iOS can present no dialog before then. */
  runPendingAction(): void;
}

export function useTemplateChooser(): TemplateChooserModel {
  const { t } = useLocale();
  const { session } = useEditorScope();
  const stack = useStack();
  const writeFields = useFieldWriter();
  const ask = useAskUser();
  const [isOpen, setIsOpen] = useState(false);
  const pendingAction = useRef<() => void>(null);
  const templates = [
    ...(useCompany().data?.checklists ?? []).map(toChecklistTemplate),
    ...builtInChecklists,
  ];

  const applyTemplate = async ({ name, items }: ChecklistTemplate): Promise<void> => {
    const currentItems = (session.getState().form.data as ChecklistData).items;
    const isUnedited =
      currentItems.length === 0 || templates.some(template => equal(template.items, currentItems));
    if (
      isUnedited ||
      (await ask({
        title: t(msg`Replace this form’s checks?`),
        message: t(msg`Their answers and notes will be cleared.`),
        yes: t(msg`Replace`),
        destructive: true,
      }))
    ) {
      await writeFields({ 'data.name': name, 'data.items': items });
    }
  };

  const closeWithAction = (action: () => void): void => {
    pendingAction.current = action;
    setIsOpen(false);
  };

  return {
    isOpen,
    templates,
    openSheet: () => setIsOpen(true),
    closeSheet: () => setIsOpen(false),
    selectTemplate: template => closeWithAction(() => applyTemplate(template)),
    createTemplate: () => closeWithAction(() => stack.navigate('ChecklistEditor', {})),
    runPendingAction: () => {
      pendingAction.current?.();
      pendingAction.current = null;
    },
  };
}
