import type { Core } from '../../../application/Core';
import { letterheadOf, type Company } from '../../../domain/entities/Company';
import type { NumberingEntry } from '../domain/numberingEntry';

export class SaveSettingsUseCase {
  constructor(private readonly deps: Pick<Core, 'companyStore' | 'formStore'>) {}

  /** A replaced logo's file is left to the clean-up, since a frozen form may still print it. */
  company(change: Partial<Company>): Promise<Company> {
    return this.deps.companyStore.update(latest => {
      const company = { ...latest, ...change };
      return {
        ...company,
        firstLetterhead: company.firstLetterhead ?? (company.name ? letterheadOf(company) : null),
      };
    });
  }

  async numbering(entry: NumberingEntry): Promise<void> {
    const types = Object.entries(entry);
    await this.deps.formStore.raiseCounters(
      Object.fromEntries(types.map(([type, { next }]) => [type, next])),
    );
    await this.company({
      prefixes: Object.fromEntries(types.map(([type, { prefix }]) => [type, prefix])),
    });
  }
}
