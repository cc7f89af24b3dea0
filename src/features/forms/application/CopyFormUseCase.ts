import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { DomainError } from '../../../domain/errors';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { revisedNumber } from '../../../domain/services/numbering';
import { getPrintedDetails } from '../../../domain/services/printedDetails';
import { crewRulesOf } from '../../../domain/services/signing';
import { startFormToken, type StartFormUseCase } from './StartFormUseCase';

/** Starts a new form from an existing one, which is left untouched. */
export class CopyFormUseCase {
  constructor(
    private readonly deps: Pick<Core, 'sessions' | 'newId'>,
    private readonly startForm: StartFormUseCase,
  ) {}

  async duplicateForm(formId: string): Promise<FieldForm> {
    const { form, definition, company } = await this.readSource(formId);
    const data = definition.duplicate(form.data, company);
    const crewRules = crewRulesOf(definition);
    const crew = crewRules
      ?.read(data)
      .map(member => ({ ...member, signatureId: this.deps.newId() }));
    return this.startForm.execute({
      type: form.type,
      projectId: form.projectId,
      from: form.from,
      language: form.language,
      data: crewRules && crew ? crewRules.write(data, crew) : data,
    });
  }

  /** Such as the invoice for a quote. It keeps the source's To and currency. */
  async createFollowOn(formId: string): Promise<FieldForm> {
    const source = await this.readSource(formId);
    const { form, definition } = source;
    const followOn = definition.followOn?.(form.data, revisedNumber(form));
    if (!followOn) {
      throw new DomainError(msg`No other form can be made from this one.`);
    }
    return this.startForm.execute({
      type: form.type,
      projectId: form.projectId,
      from: form.from,
      language: form.language,
      data: followOn.data,
      currency: getPrintedDetails(source).letterhead.currency,
      recipientIds: form.to ? [form.to.id] : undefined,
    });
  }

  private async readSource(formId: string): Promise<OpenedForm> {
    await this.deps.sessions.saveChanges();
    return this.deps.sessions.readForm(formId);
  }
}

export const copyFormToken = createServiceToken(
  'copyForm',
  (core, resolve) => new CopyFormUseCase(core, resolve(startFormToken)),
);
