import type { Core } from '../../../application/Core';
import { discardFiles } from '../../../application/keptFiles';
import { DamagedDataError } from '../../../domain/errors';
import { ownedFiles } from '../../../domain/services/formFiles';

/** Removes the record first, so that none ever points to a missing file. */
export class DeleteFormUseCase {
  constructor(private readonly deps: Pick<Core, 'formStore' | 'catalog' | 'files'>) {}

  async execute(formId: string): Promise<void> {
    const ownedPaths = await this.listOwnedFiles(formId);
    await this.deps.formStore.remove(formId);
    await discardFiles(this.deps.files, ownedPaths);
  }

  /** The files of a damaged record are unknown, so the file clean-up deletes them later. */
  private async listOwnedFiles(formId: string): Promise<string[]> {
    try {
      const form = await this.deps.formStore.get(formId);
      return ownedFiles(form, this.deps.catalog.of(form.type));
    } catch (error) {
      if (error instanceof DamagedDataError) {
        return [];
      }
      throw error;
    }
  }
}
