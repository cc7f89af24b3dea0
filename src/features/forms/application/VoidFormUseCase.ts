import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import { editFields } from '../../../domain/commands/editCommands';
import { dayOf } from '../../../domain/services/calendar';
import { formPaymentsToken, type FormPaymentsUseCase } from '../../billing/application';

/** Marks a form void, or undoes that. Its signatures, status and History stay. */
export class VoidFormUseCase {
  constructor(
    private readonly deps: Pick<Core, 'sessions' | 'now'>,
    private readonly payments: FormPaymentsUseCase,
  ) {}

  /** With `paymentTargetId`, the form's payments move to that form in the same transaction. */
  async execute(
    formId: string,
    isVoid: boolean,
    paymentTargetId: string | null = null,
  ): Promise<void> {
    const changes = { voidedOn: isVoid ? dayOf(this.deps.now()) : null };
    if (paymentTargetId) {
      await this.payments.transferPayments(formId, paymentTargetId, changes);
    } else {
      await this.deps.sessions.runCommand(formId, editFields(changes));
      // An invoice that is no longer void takes its sources' payments back.
      await this.payments.reconcilePayments();
    }
  }
}

export const voidFormToken = createServiceToken(
  'voidForm',
  (core, resolve) => new VoidFormUseCase(core, resolve(formPaymentsToken)),
);
