import { useStoredForm, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import { buildFormHistory, type FormHistory } from '../domain/historyEntries';

interface HistoryModel {
  history: Loadable<FormHistory>;
  openEntry(entryId: string): void;
  goBack(): void;
}

export function useHistory(formId: string): HistoryModel {
  const stack = useStack();
  const { data: form, error, refetch } = useStoredForm(formId);
  return {
    history: { data: form && buildFormHistory(form), error, refetch },
    openEntry: entryId => stack.navigate('HistoryEntry', { formId, entryId }),
    goBack: stack.goBack,
  };
}
