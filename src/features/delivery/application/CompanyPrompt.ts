import { z } from 'zod';
import type { Core } from '../../../application/Core';
import type { ValueStore } from '../../../domain/repositories/ValueStore';

/** The one-time prompt to fill in Settings. */
export class CompanyPrompt {
  private readonly shown: ValueStore<boolean>;

  constructor(private readonly deps: Pick<Core, 'openValue' | 'companyStore'>) {
    this.shown = deps.openValue({
      key: 'companyPrompted',
      noun: 'reminder',
      schema: z.boolean(),
      blank: false,
      disposable: true,
    });
  }

  /** True once, if no company is set. Failing to note that must not hold up a PDF. */
  async takeTurn(): Promise<boolean> {
    if ((await this.deps.companyStore.get()).name || (await this.shown.get())) {
      return false;
    }
    await this.shown.update(() => true).catch(() => undefined);
    return true;
  }
}
