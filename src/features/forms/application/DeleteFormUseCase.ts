import type { Core } from '../../../application/Core';
import { discardFiles } from '../../../application/keptFiles';
import { ownedFiles } from '../../../domain/services/formFiles';

/** Removes the record first, so that none ever points to a missing file. */
export class DeleteFormUseCase {
  constructor(private readonly deps: Pick<Core, 'formStore' | 'catalog' | 'files'>) {}

  async execute(formId: string): Promise<void> {
    const { formStore, catalog, files } = this.deps;
    const form = await formStore.get(formId);
    await formStore.remove(formId);
    await discardFiles(files, ownedFiles(form, catalog.of(form.type)));
  }
}
