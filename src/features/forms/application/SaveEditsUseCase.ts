import equal from 'fast-deep-equal';
import { changeForm, type FormChangeDeps } from '../../../application/changeForm';
import type { Core } from '../../../application/Core';
import { rememberCopyTo } from '../../../application/rememberCopyTo';
import type { FieldForm, FormEdits } from '../../../domain/entities/FieldForm';
import { withEdits } from '../../../domain/services/lifecycle';

/** Merges the editor's fields onto the latest record, so a late save cannot erase a signature. */
export class SaveEditsUseCase {
  constructor(private readonly deps: FormChangeDeps & Pick<Core, 'projectStore'>) {}

  async execute(formId: string, edits: FormEdits): Promise<FieldForm> {
    let reticked = false;
    const form = await changeForm(this.deps, formId, (latest, definition) => {
      reticked = !equal(latest.copyTo, edits.copyTo);
      return withEdits(latest, edits, definition);
    });
    if (reticked) {
      await rememberCopyTo(this.deps.projectStore, form);
    }
    return form;
  }
}
