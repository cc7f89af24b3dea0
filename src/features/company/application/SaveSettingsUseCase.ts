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
    const series = Object.entries(entry);
    const prefixes = Object.fromEntries(series.map(([key, { prefix }]) => [key, prefix]));
    const startingNumbers = Object.fromEntries(series.map(([key, { next }]) => [key, next]));
    // A series that is turned off is not in `entry`, and keeps its settings.
    await this.deps.companyStore.update(company => ({
      ...company,
      prefixes: { ...company.prefixes, ...prefixes },
      startingNumbers: { ...company.startingNumbers, ...startingNumbers },
    }));
  }
}

export const saveSettingsToken = createServiceToken(
  'saveSettings',
  core => new SaveSettingsUseCase(core),
);
