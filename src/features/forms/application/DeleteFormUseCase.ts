import type { Core } from '../../../application/Core';
import { updateDuplicateMarks } from '../../../application/duplicateNumbers';
import { discardFiles, getFormCacheDirectory } from '../../../application/keptFiles';
import { createServiceToken } from '../../../application/ServiceToken';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { DamagedDataError } from '../../../domain/errors';
import { listOwnedFiles } from '../../../domain/services/formFiles';
import { voidFormToken, type VoidFormUseCase } from './VoidFormUseCase';

/** Removes the record first, so that none ever points to a missing file. */
export class DeleteFormUseCase {
  constructor(
    private readonly deps: Pick<Core, 'formStore' | 'sessions' | 'catalog' | 'files'>,
    private readonly voidForm: VoidFormUseCase,
  ) {}

  /** Reads the form that would be deleted. It works even if the form's project is damaged. */
  async readForm(formId: string): Promise<FieldForm> {
    await this.deps.sessions.flushChanges();
    return this.deps.formStore.get(formId);
  }

  /** Without `paymentTargetId`, the form's payments are deleted with it. */
  async execute(formId: string, paymentTargetId: string | null = null): Promise<void> {
    if (paymentTargetId) {
      // A power cut after this step leaves a void form, and every payment on its target.
      await this.voidForm.execute(formId, true, paymentTargetId);
    }
    const form = await this.findReadableForm(formId);
    const storedPaths = form ? listOwnedFiles(form, this.deps.catalog.of(form.type)) : [];
    const sessionPaths = await this.deps.sessions.deleteRecord(formId);
    await discardFiles(this.deps.files, [
      ...new Set([...storedPaths, ...sessionPaths]),
      getFormCacheDirectory(formId),
    ]);
    if (form?.hasDuplicateNumber) {
      await updateDuplicateMarks(this.deps);
    }
  }

  /** The files of a damaged record are unknown, so the file clean-up deletes them later. */
  private async findReadableForm(formId: string): Promise<FieldForm | undefined> {
    try {
      return await this.deps.formStore.get(formId);
    } catch (error) {
      if (error instanceof DamagedDataError) {
        return undefined;
      }
      throw error;
    }
  }
}

export const deleteFormToken = createServiceToken(
  'deleteForm',
  (core, resolve) => new DeleteFormUseCase(core, resolve(voidFormToken)),
);
