import { editFields } from '../commands/editCommands';
import type { FormCommand } from '../commands/FormCommand';
import { restoreVersion } from '../commands/restoreVersion';
import type { FieldForm } from '../entities/FieldForm';
import type { FormConflict } from '../entities/FormConflict';
import type { JobProject } from '../entities/JobProject';
import { canRenumber } from '../services/numberSeries';
import { applyFormTree, buildFormTree, getTrackingPath } from './formTree';
import { replacePart, type RecordTree } from './RecordTree';

export const keepCurrentVersion =
  (conflict: FormConflict): FormCommand =>
  ({ form }) => ({
    form: { ...form, conflicts: form.conflicts.filter(({ id }) => id !== conflict.id) },
  });

/** Makes the parts that lost `conflict` current. `project` is the one to file the form under. */
export const takeOtherVersion =
  (conflict: FormConflict, versionRecord: FieldForm, project: JobProject): FormCommand =>
  opened => {
    const { form } = keepCurrentVersion(conflict)(opened);
    // A change of To can cost a signature, so it goes through `editFields`.
    const { [getTrackingPath('to')]: to, ...values } = conflict.trackingValues;
    const tree = Object.entries(values)
      .filter(([path]) => path !== getTrackingPath('numbering') || canRenumber(form))
      .reduce(
        (current, [path, value]) => replacePart(current, path.split('/'), value) as RecordTree,
        buildFormTree(form, opened.definition),
      );
    const updated = {
      ...opened,
      project,
      form: { ...applyFormTree(form, tree), projectId: project.id },
    };
    const command = conflict.isDocumentConflict
      ? restoreVersion(versionRecord)
      : editFields(to ? { to } : {});
    return { ...command(updated), project };
  };
