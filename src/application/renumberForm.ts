import { msg } from '@lingui/core/macro';
import { DomainError } from '../domain/errors';
import { canRenumber, getNumberSeries } from '../domain/services/numberSeries';
import type { Core } from './Core';
import { updateDuplicateMarks } from './duplicateNumbers';
import type { FormSession } from './sessions/FormSession';

/** Gives the form the next number of its series on this phone. Its old number is never reused. */
export async function renumberForm(
  { formStore, sessions }: Pick<Core, 'formStore' | 'sessions'>,
  session: FormSession,
): Promise<void> {
  const { form, definition, company } = session.getState();
  if (!canRenumber(form)) {
    throw new DomainError(msg`This form has gone out, so it keeps its number.`);
  }
  const issuedNumber = await formStore.reserveNumber(
    getNumberSeries(definition, form.data, company),
  );
  session.applyCommand(latest => ({
    form: { ...latest.form, ...issuedNumber, hasDuplicateNumber: false },
  }));
  if (form.hasDuplicateNumber) {
    await updateDuplicateMarks({ formStore, sessions });
  }
}
