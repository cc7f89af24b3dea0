import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import {
  sendFormsToken,
  type SendFormsUseCase,
  type SendPrompts,
} from '../../delivery/application';
import { buildReminderMessage, planReminder, type ReminderPlan } from '../domain/reminder';
import { formPaymentsToken, type FormPaymentsUseCase } from './FormPaymentsUseCase';

export interface ReminderPrompts extends SendPrompts {
  /** Says that the invoice has changed since it was sent. Resolves whether to go on. */
  confirmOutdatedCopy(plan: ReminderPlan): Promise<boolean>;
}

/** E-mails an invoice's stored copy again, with the balance in the body. It makes no new PDF. */
export class SendReminderUseCase {
  constructor(
    private readonly deps: Pick<Core, 'sessions' | 'locales'>,
    private readonly payments: FormPaymentsUseCase,
    private readonly sendForms: SendFormsUseCase,
  ) {}

  async execute(formId: string, prompts: ReminderPrompts): Promise<void> {
    await this.payments.reconcilePayments();
    const opened = await this.deps.sessions.readForm(formId);
    const plan = planReminder(opened);
    if (plan.isOutdated && !(await prompts.confirmOutdatedCopy(plan))) {
      return;
    }
    const locale = await this.deps.locales.getDocumentLocale(opened);
    const message = buildReminderMessage(opened, plan, locale);
    await this.sendForms.emailStoredCopy(formId, plan.copy, message, prompts);
  }
}

export const sendReminderToken = createServiceToken(
  'sendReminder',
  (core, resolve) =>
    new SendReminderUseCase(core, resolve(formPaymentsToken), resolve(sendFormsToken)),
);
