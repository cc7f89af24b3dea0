import type { Core } from '../../../../application/Core';
import { createServiceToken } from '../../../../application/ServiceToken';
import type { CustomChecklist } from '../../../../domain/entities/CustomChecklist';

/** Changes the user's own checklists. Forms that were made from one keep their items. */
export class CustomChecklistsUseCase {
  constructor(private readonly deps: Pick<Core, 'companyStore'>) {}

  /** Replaces the checklist with the same `id`, or adds it. */
  async saveChecklist(checklist: CustomChecklist): Promise<void> {
    await this.updateChecklists(checklists =>
      checklists.some(({ id }) => id === checklist.id)
        ? checklists.map(other => (other.id === checklist.id ? checklist : other))
        : [...checklists, checklist],
    );
  }

  async deleteChecklist(checklistId: string): Promise<void> {
    await this.updateChecklists(checklists => checklists.filter(({ id }) => id !== checklistId));
  }

  private async updateChecklists(
    change: (checklists: CustomChecklist[]) => CustomChecklist[],
  ): Promise<void> {
    await this.deps.companyStore.update(company => ({
      ...company,
      checklists: change(company.checklists),
    }));
  }
}

export const customChecklistsToken = createServiceToken(
  'customChecklists',
  core => new CustomChecklistsUseCase(core),
);
