import type { FieldForm } from '../domain/entities/FieldForm';
import type { FormDefinition } from '../domain/FormDefinition';
import { ownedFiles, referencedFiles } from '../domain/services/formFiles';
import type { Core } from './Core';
import { discardFiles } from './keptFiles';

export type FormChangeDeps = Pick<Core, 'formStore' | 'catalog' | 'files' | 'now'>;

/** Changes the latest record and stamps it. Files that it drops go only once it is saved. */
export async function changeForm(
  { formStore, catalog, files, now }: FormChangeDeps,
  formId: string,
  change: (latest: FieldForm, definition: FormDefinition) => FieldForm,
): Promise<FieldForm> {
  let before: string[] = [];
  const form = await formStore.update(formId, latest => {
    const definition = catalog.of(latest.type);
    const changed = change(latest, definition);
    before = ownedFiles(latest, definition);
    // A later edit must stay the newer one for a restore, even after the clock is set back.
    const updatedAt = new Date(
      Math.max(now().getTime(), Date.parse(latest.updatedAt) + 1),
    ).toISOString();
    return changed === latest ? latest : { ...changed, updatedAt };
  });
  const needed = new Set(referencedFiles(form, catalog.of(form.type)));
  await discardFiles(
    files,
    before.filter(path => !needed.has(path)),
  );
  return form;
}
