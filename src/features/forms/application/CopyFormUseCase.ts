import type { Core } from '../../../application/Core';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { Refusal } from '../../../domain/errors';
import { revisedNumber } from '../../../domain/services/numbering';
import { crewRulesOf } from '../../../domain/services/signing';
import type { StartFormUseCase } from './StartFormUseCase';

/** Starts a new form from an existing one, which is left untouched. */
export class CopyFormUseCase {
  constructor(
    private readonly deps: Pick<Core, 'formStore' | 'catalog' | 'newId'>,
    private readonly start: StartFormUseCase,
  ) {}

  async duplicate(formId: string): Promise<FieldForm> {
    const source = await this.deps.formStore.get(formId);
    const definition = this.deps.catalog.of(source.type);
    const data = definition.duplicate(source.data);
    const rules = crewRulesOf(definition);
    const crew = rules?.read(data).map(member => ({ ...member, signatureId: this.deps.newId() }));
    return this.startFrom(source, rules && crew ? rules.write(data, crew) : data);
  }

  /** Such as the invoice for a quote. */
  async followOn(formId: string): Promise<FieldForm> {
    const source = await this.deps.formStore.get(formId);
    const next = this.deps.catalog.of(source.type).followOn?.(source.data, revisedNumber(source));
    if (!next) {
      throw new Refusal('No other form can be made from this one.');
    }
    return this.startFrom(source, next.data);
  }

  private startFrom({ type, projectId, to, from }: FieldForm, data: unknown): Promise<FieldForm> {
    return this.start.execute({ type, projectId, content: { to, from, data } });
  }
}
