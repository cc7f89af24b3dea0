import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import { letterheadOf, type Company } from '../../../domain/entities/Company';
import type { NumberingEntry } from '../domain/numberingEntry';

export class SaveSettingsUseCase {
  constructor(private readonly deps: Pick<Core, 'companyStore'>) {}

  /** A replaced logo's file is left to the clean-up, since a frozen form may still print it. */
  saveCompany(change: Partial<Company>): Promise<Company> {
    return this.deps.companyStore.update(latest => {
      const company = { ...latest, ...change };
      return {
        ...company,
        firstLetterhead: company.firstLetterhead ?? (company.name ? letterheadOf(company) : null),
      };
    });
  }

  /** The counters are untouched, so a next number can be corrected until a form takes it. */
  async saveNumbering(entry: NumberingEntry): Promise<void> {
    const types = Object.entries(entry);
    await this.saveCompany({
      prefixes: Object.fromEntries(types.map(([type, { prefix }]) => [type, prefix])),
      startingNumbers: Object.fromEntries(types.map(([type, { next }]) => [type, next])),
    });
  }
}

export const saveSettingsToken = createServiceToken(
  'saveSettings',
  core => new SaveSettingsUseCase(core),
);
