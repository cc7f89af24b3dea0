import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import type { FormSession } from '../../../application/sessions/FormSession';
import { TurnQueue } from '../../../application/TurnQueue';
import { editFields, type FieldChanges } from '../../../domain/commands/editCommands';
import type { FormRow } from '../../../domain/entities/FormRow';
import { DomainError, ignoreDomainError } from '../../../domain/errors';
import { isWorkOrderForm, type ReceivedPayment, type WorkOrderForm } from '../../form-types/domain';
import { findInvoices } from '../domain/invoiceLinks';
import {
  changePayments,
  planPaymentMoves,
  toMovedPayment,
  type PaymentMove,
} from '../domain/paymentMoves';

/** A list row holds the id of each payment. */
const maxPaymentCount = 100;

const getWorkOrder = (session: FormSession): WorkOrderForm =>
  session.getState().form as WorkOrderForm;

/** Synchronous, so that one save writes both forms in one transaction. */
function movePayments(payments: ReceivedPayment[], source: FormSession, target: FormSession): void {
  target.applyCommand(changePayments(current => [...current, ...payments.map(toMovedPayment)]));
  source.applyCommand(changePayments(current => current.filter(each => !payments.includes(each))));
}

/** Records payments, and moves them between forms so that each is counted once. */
export class FormPaymentsUseCase {
  private readonly reconciliations = new TurnQueue();

  constructor(private readonly deps: Pick<Core, 'sessions' | 'formStore' | 'fileLock'>) {}

  /** The form that takes a payment for `formId`: its invoice, or else the form itself. */
  async readPayableForm(formId: string): Promise<WorkOrderForm> {
    const { sessions, formStore } = this.deps;
    const form = await sessions.runInSession(formId, getWorkOrder);
    const [invoice] = findInvoices(await formStore.allRows(), { id: formId, kind: form.data.kind });
    return invoice ? sessions.runInSession(invoice.id, getWorkOrder) : form;
  }

  /** A second call with the same `payment.id` adds nothing. */
  addPayment(formId: string, payment: ReceivedPayment): Promise<void> {
    return this.deps.sessions.runCommand(
      formId,
      changePayments(payments => {
        const otherPayments = payments.filter(({ id }) => id !== payment.id);
        if (otherPayments.length >= maxPaymentCount) {
          throw new DomainError(msg`A form can hold up to ${maxPaymentCount} payments.`);
        }
        return [...otherPayments, payment];
      }),
    );
  }

  removePayment(formId: string, paymentId: string): Promise<void> {
    return this.deps.sessions.runCommand(
      formId,
      changePayments(payments => payments.filter(({ id }) => id !== paymentId)),
    );
  }

  /** The forms that can take the payments of `form`: its sources, then its project's unpaid invoices. */
  async listTargets({ id, projectId, data }: WorkOrderForm): Promise<FormRow[]> {
    const rows = (await this.deps.formStore.allRows()).filter(
      row => row.id !== id && !row.isVoid && !row.damaged,
    );
    const sources = rows.filter(row => data.sources.some(({ formId }) => formId === row.id));
    const invoices = rows.filter(
      row =>
        row.projectId === projectId &&
        row.kind === 'invoice' &&
        row.billing &&
        row.billing.stage !== 'paid',
    );
    return [...new Set([...sources.reverse(), ...invoices])];
  }

  /** Moves every payment of `formId`, and applies `trackingChanges` to it in the same transaction. */
  async transferPayments(
    formId: string,
    targetId: string,
    trackingChanges: FieldChanges = {},
  ): Promise<void> {
    await this.runInBothSessions(formId, targetId, (source, target) => {
      const { currency, number } = getWorkOrder(target);
      if (currency !== getWorkOrder(source).currency) {
        throw new DomainError(
          msg`${number} is in another currency, so it cannot take these payments.`,
        );
      }
      movePayments(getWorkOrder(source).data.payments, source, target);
      source.applyCommand(editFields(trackingChanges));
    });
    await this.reconcilePayments();
  }

  /** Saves, then removes each superseded payment and moves each source's payments to its invoice. */
  reconcilePayments(): Promise<void> {
    const { sessions, formStore } = this.deps;
    return this.reconciliations.run(async () => {
      await sessions.saveChanges();
      for (const move of planPaymentMoves(await formStore.allRows())) {
        // A form that cannot be opened keeps its payments, and must not block the other moves.
        await this.applyMove(move).catch(ignoreDomainError);
      }
      await sessions.saveChanges();
    });
  }

  /**
   * Reconciles now, which completes a move that a power cut interrupted, and after each write that
   * needs it, such as a restore. Returns the function that stops it.
   */
  startReconciling(): () => void {
    const { formStore, fileLock } = this.deps;
    const reconcileIfNeeded = async (): Promise<void> => {
      if (planPaymentMoves(await formStore.allRows()).length > 0) {
        // A restore holds `fileLock` until all of its records are written.
        await fileLock.run(() => this.reconcilePayments());
      }
    };
    // A failed run loses no payment, and the next write or launch repeats it.
    const scheduleRun = (): unknown => reconcileIfNeeded().catch(() => undefined);
    scheduleRun();
    return formStore.subscribe(({ saved, rowsChanged }) => {
      const affectsPayments = saved
        .filter(isWorkOrderForm)
        .some(({ data }) => data.payments.length + data.sources.length > 0);
      if (rowsChanged && affectsPayments) {
        scheduleRun();
      }
    });
  }

  private applyMove({ formId, paymentId, targetId }: PaymentMove): Promise<void> {
    return targetId === null
      ? this.removePayment(formId, paymentId)
      : this.runInBothSessions(formId, targetId, (source, target) => {
          const payments = getWorkOrder(source).data.payments.filter(({ id }) => id === paymentId);
          movePayments(payments, source, target);
        });
  }

  private runInBothSessions(
    formId: string,
    targetId: string,
    job: (source: FormSession, target: FormSession) => void,
  ): Promise<void> {
    const { sessions } = this.deps;
    return sessions.runInSession(formId, source =>
      sessions.runInSession(targetId, target => job(source, target)),
    );
  }
}

export const formPaymentsToken = createServiceToken(
  'formPayments',
  core => new FormPaymentsUseCase(core),
);
