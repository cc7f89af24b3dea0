import { msg } from '@lingui/core/macro';
import { editFields } from '../domain/commands/editCommands';
import type { FormCommand } from '../domain/commands/FormCommand';
import type { FieldForm } from '../domain/entities/FieldForm';
import { DomainError, ignoreDomainError } from '../domain/errors';
import { indexInvoicesBySource } from '../domain/services/indexInvoicesBySource';
import { canRenumber, getNumberSeries } from '../domain/services/numberSeries';
import type { Core } from './Core';
import { updateDuplicateMarks } from './duplicateNumbers';
import type { FormSession } from './sessions/FormSession';

/** A signed or sent invoice keeps the number that it printed. */
const citeNewNumber =
  (source: FieldForm): FormCommand =>
  opened => {
    const { form, definition } = opened;
    return form.status === 'draft' && definition.renumberSource
      ? editFields({ data: definition.renumberSource(form.data, source) })(opened)
      : { form };
  };

/** Gives the form the next number of its series on this phone. Its old number is never reused. */
export async function renumberForm(
  { formStore, sessions }: Pick<Core, 'formStore' | 'sessions'>,
  session: FormSession,
): Promise<void> {
  const { form, definition, company } = session.getState();
  if (!canRenumber(form)) {
    throw new DomainError(msg`This form has gone out, so it keeps its number.`);
  }
  const invoiceRows = indexInvoicesBySource(await formStore.allRows()).get(form.id) ?? [];
  const issuedNumber = await formStore.reserveNumber(
    getNumberSeries(definition, form.data, company),
  );
  session.applyCommand(latest => ({
    form: { ...latest.form, ...issuedNumber, hasDuplicateNumber: false },
  }));
  for (const { id } of invoiceRows) {
    await sessions.runCommand(id, citeNewNumber(session.getState().form)).catch(ignoreDomainError);
  }
  if (form.hasDuplicateNumber) {
    await updateDuplicateMarks({ formStore, sessions });
  }
}
