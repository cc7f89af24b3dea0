import { ignoreDomainError } from '../domain/errors';
import { findDuplicateNumbers } from '../domain/services/numberSeries';
import { splitIntoChunks } from '../domain/services/splitIntoChunks';
import type { Core } from './Core';

const batchSize = 25;

/** Marks each form whose number another form has, and unmarks the others. */
export async function updateDuplicateMarks({
  formStore,
  sessions,
}: Pick<Core, 'formStore' | 'sessions'>): Promise<void> {
  await sessions.saveChanges();
  const rows = await formStore.allRows();
  const duplicateNumbers = findDuplicateNumbers(rows);
  const staleRows = rows.filter(
    row => duplicateNumbers.has(row.number) !== Boolean(row.hasDuplicateNumber),
  );
  for (const batch of splitIntoChunks(batchSize, staleRows)) {
    for (const { id } of batch) {
      await sessions
        .runInSession(id, session =>
          session.applyCommand(({ form }) => {
            const hasDuplicateNumber =
              duplicateNumbers.has(form.number) && form.acceptedDuplicateNumber !== form.number;
            return hasDuplicateNumber === form.hasDuplicateNumber
              ? { form }
              : { form: { ...form, hasDuplicateNumber }, isMerged: true };
          }),
        )
        // A form that cannot be opened keeps its mark as it is.
        .catch(ignoreDomainError);
    }
    await sessions.saveChanges();
  }
}
