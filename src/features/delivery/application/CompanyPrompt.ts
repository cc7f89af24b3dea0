import { z } from 'zod';
import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import type { ValueStore } from '../../../domain/repositories/ValueStore';
import type { SendPrompts } from './SendPrompts';

/** The one-time prompt to fill in Settings. */
export class CompanyPrompt {
  private readonly shown: ValueStore<boolean>;

  constructor(private readonly deps: Pick<Core, 'openValue' | 'companyStore'>) {
    this.shown = deps.openValue({
      key: 'companyPrompted',
      schema: z.boolean(),
      blank: false,
      disposable: true,
    });
  }

  /** Resolves whether to go on. Failing to note that the prompt was shown must not hold up a PDF. */
  async checkCompany(prompts: SendPrompts): Promise<boolean> {
    if ((await this.deps.companyStore.get()).name || (await this.shown.get())) {
      return true;
    }
    await this.shown.update(() => true).catch(() => undefined);
    return prompts.offerCompanySetup();
  }
}

export const companyPromptToken = createServiceToken(
  'companyPrompt',
  core => new CompanyPrompt(core),
);
