import type { FormSession } from '../../../application/sessions/FormSession';
import { useLocale, useOpenedForm } from '../../../hooks';
import { useStack } from '../../../navigation';
import { listHistoryEntries, type HistoryEntry } from '../domain/historyEntries';

interface HistoryModel {
  number: string;
  entries: HistoryEntry[];
  openEntry(entryId: string): void;
  goBack(): void;
}

export function useHistory(session: FormSession): HistoryModel {
  const locale = useLocale();
  const stack = useStack();
  const { form } = useOpenedForm(session);
  return {
    number: form.number,
    entries: listHistoryEntries(form, locale),
    openEntry: entryId => stack.navigate('HistoryEntry', { formId: form.id, entryId }),
    goBack: stack.goBack,
  };
}
