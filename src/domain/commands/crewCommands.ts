import { msg } from '@lingui/core/macro';
import type { CrewMember } from '../entities/Signature';
import { DomainError } from '../errors';
import { limits } from '../limits';
import { crewRulesOf } from '../services/signing';
import type { FormCommand } from './FormCommand';
import { planChange } from './planChange';

/** Throws DomainError if `crew` is full. */
export function appendMember(crew: CrewMember[], member: CrewMember): CrewMember[] {
  if (crew.length >= limits.rows) {
    throw new DomainError(
      msg`A form can list up to ${{ maxRowCount: limits.rows }} people. Carry on in a new form.`,
    );
  }
  return [...crew, member];
}

/** Changes who is listed on a crew form. `change` returns its argument to change nothing. */
export const changeCrew =
  (change: (crew: CrewMember[]) => CrewMember[]): FormCommand =>
  opened => {
    const { form, definition } = opened;
    const crewRules = crewRulesOf(definition);
    if (!crewRules) {
      throw new Error(`Expected a form type with crew rules, got type="${form.type}"`);
    }
    const crew = crewRules.read(form.data);
    const nextCrew = change(crew);
    return nextCrew === crew
      ? { form }
      : planChange(opened, { ...form, data: crewRules.write(form.data, nextCrew) });
  };
