import type { Core } from '../../../../application/Core';
import { renumberForm } from '../../../../application/renumberForm';
import { createServiceToken } from '../../../../application/ServiceToken';
import type { FormSession } from '../../../../application/sessions/FormSession';
import type { OpenedForm } from '../../../../domain/OpenedForm';
import { canRenumber, getNumberSeries, isInSeries } from '../../../../domain/services/numberSeries';

const needsNewNumber = ({ form, definition, company }: OpenedForm): boolean =>
  form.status === 'draft' &&
  canRenumber(form) &&
  !isInSeries(form, getNumberSeries(definition, form.data, company));

/** After a change of kind, gives a draft that never left the phone a number in that kind's series. */
export class UpdateSeriesNumberUseCase {
  constructor(private readonly deps: Pick<Core, 'formStore' | 'sessions'>) {}

  execute(session: FormSession): Promise<void> {
    return session.runTask(async () => {
      // The kind can change again while a number is being reserved.
      while (needsNewNumber(session.getState())) {
        await renumberForm(this.deps, session);
      }
    });
  }
}

export const updateSeriesNumberToken = createServiceToken(
  'updateSeriesNumber',
  core => new UpdateSeriesNumberUseCase(core),
);
