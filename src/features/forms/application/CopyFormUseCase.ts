import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { DomainError } from '../../../domain/errors';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { crewRulesOf } from '../../../domain/services/signing';
import { startFormToken, type StartFormUseCase } from './StartFormUseCase';

/** Starts a new form from an existing one, which is left untouched. */
export class CopyFormUseCase {
  constructor(
    private readonly deps: Pick<Core, 'sessions' | 'newId'>,
    private readonly startForm: StartFormUseCase,
  ) {}

  async duplicateForm(formId: string): Promise<FieldForm> {
    const source = await this.readSource(formId);
    return this.startCopy(source, source.definition.duplicate(source.form.data, source.company));
  }

  /** As Duplicate, with the data of the type's `followOn`. */
  async createFollowOn(formId: string): Promise<FieldForm> {
    const source = await this.readSource(formId);
    const followOn = source.definition.followOn?.(source.form.data);
    if (!followOn) {
      throw new DomainError(msg`No other form can be made from this one.`);
    }
    return this.startCopy(source, followOn.data);
  }

  private startCopy({ form, definition }: OpenedForm, data: unknown): Promise<FieldForm> {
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

  private async readSource(formId: string): Promise<OpenedForm> {
    await this.deps.sessions.saveChanges();
    return this.deps.sessions.readForm(formId);
  }
}

export const copyFormToken = createServiceToken(
  'copyForm',
  (core, resolve) => new CopyFormUseCase(core, resolve(startFormToken)),
);
