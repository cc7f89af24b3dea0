import { msg } from '@lingui/core/macro';
import { useAskUser, useAttempt } from '../../../../components';
import type { Company } from '../../../../domain/entities/Company';
import type { CustomChecklist } from '../../../../domain/entities/CustomChecklist';
import { useCompany, useLocale, useService, type Loadable } from '../../../../hooks';
import { useStack } from '../../../../navigation';
import { customChecklistsToken } from '../application/CustomChecklistsUseCase';

interface ChecklistsScreenModel {
  company: Loadable<Company>;
  /** Without `template` it starts a blank checklist. A built-in one opens as a copy. */
  openEditor(template?: { id: string }): void;
  confirmDeletion(checklist: CustomChecklist): void;
  goBack(): void;
}

export function useChecklistsScreen(): ChecklistsScreenModel {
  const { t } = useLocale();
  const stack = useStack();
  const customChecklists = useService(customChecklistsToken);
  const ask = useAskUser();
  const { attempt } = useAttempt();

  return {
    company: useCompany(),
    openEditor: template => stack.navigate('ChecklistEditor', { templateId: template?.id }),
    confirmDeletion: ({ id, name }) =>
      attempt(t(msg`Could not delete`), async () => {
        const isConfirmed = await ask({
          title: t(msg`Delete the checklist ${name}?`),
          message: t(msg`Forms that were made from it keep their checks.`),
          yes: t(msg`Delete`),
          destructive: true,
        });
        if (isConfirmed) {
          await customChecklists.deleteChecklist(id);
        }
      }),
    goBack: stack.goBack,
  };
}
