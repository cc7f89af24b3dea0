import type { Core } from '../../../application/Core';
import { updateDuplicateMarks } from '../../../application/duplicateNumbers';
import { readRecordFile } from '../../../application/recordFiles';
import { renumberForm } from '../../../application/renumberForm';
import { createServiceToken } from '../../../application/ServiceToken';
import type { ChangePrompts } from '../../../application/sessions/FormSession';
import { editFields } from '../../../domain/commands/editCommands';
import type { FormConflict } from '../../../domain/entities/FormConflict';
import { MissingCopyFileError, MissingRecordError } from '../../../domain/errors';
import { getFormFormat } from '../../../domain/format/valueFormats';
import { getTrackingPath } from '../../../domain/merge/formTree';
import { keepCurrentVersion, takeOtherVersion } from '../../../domain/merge/resolveConflict';

/** Records the user's answers to the marks that a restore left on a form. */
export class ResolveMergeUseCase {
  constructor(
    private readonly deps: Pick<
      Core,
      'sessions' | 'formStore' | 'projectStore' | 'files' | 'catalog'
    >,
  ) {}

  keepCurrentVersion(formId: string, conflict: FormConflict): Promise<void> {
    return this.deps.sessions.runCommand(formId, keepCurrentVersion(conflict));
  }

  takeOtherVersion(formId: string, conflict: FormConflict, prompts: ChangePrompts): Promise<void> {
    const { sessions, projectStore, files, catalog } = this.deps;
    return sessions.runInIdleSession(formId, async session => {
      const { form, project } = session.getState();
      const path = form.versions.find(({ id }) => id === conflict.versionId)?.recordUri;
      if (!path || !(await files.exists(path))) {
        throw new MissingCopyFileError();
      }
      const record = await readRecordFile(files, path, {
        ...getFormFormat(catalog),
        recordType: 'version',
      });
      const otherProject = await projectStore
        .get(String(conflict.trackingValues[getTrackingPath('projectId')] ?? project.id))
        .catch(error => (error instanceof MissingRecordError ? project : Promise.reject(error)));
      await session.requestChange(takeOtherVersion(conflict, record, otherProject), prompts);
      await sessions.flushChanges();
    });
  }

  /** A retry after a failed save takes no second number, and only completes the marks. */
  renumberForm(formId: string): Promise<void> {
    return this.deps.sessions.runInIdleSession(formId, session =>
      session.getState().form.hasDuplicateNumber
        ? renumberForm(this.deps, session)
        : updateDuplicateMarks(this.deps),
    );
  }

  /** Unmarks every form that has `number`. */
  async acceptDuplicateNumber(number: string): Promise<void> {
    const { formStore, sessions } = this.deps;
    const rows = (await formStore.allRows()).filter(row => row.number === number && !row.damaged);
    for (const { id } of rows) {
      await sessions.runCommand(
        id,
        editFields({ acceptedDuplicateNumber: number, hasDuplicateNumber: false }),
      );
    }
  }
}

export const resolveMergeToken = createServiceToken(
  'resolveMerge',
  core => new ResolveMergeUseCase(core),
);
