import equal from 'fast-deep-equal';
import { resolveContact, type JobProject } from '../entities/JobProject';
import { freezeDetails, thawDetails } from '../services/printedDetails';
import type { FormCommand } from './FormCommand';
import { planChange } from './planChange';

/** New values by dotted field name, such as `data.items.0.qty`. */
export type FieldChanges = Record<string, unknown>;

/** Copies only the objects along `path`, and returns `target` itself if the value is the same. */
function setAtPath<Target>(target: Target, [key, ...rest]: string[], value: unknown): Target {
  if (key === undefined) {
    return equal(target, value) ? target : (value as Target);
  }
  const child = (target as Record<string, unknown> | null)?.[key];
  // An input can still report a change after its row was removed.
  if (target === null || (child === undefined && rest.length > 0)) {
    return target;
  }
  const nextChild = setAtPath(child, rest, value);
  return nextChild === child
    ? target
    : (Object.assign(Array.isArray(target) ? target.slice() : { ...(target as object) }, {
        [key]: nextChild,
      }) as Target);
}

export const editFields =
  (changes: FieldChanges): FormCommand =>
  opened => {
    const edited = Object.entries(changes).reduce(
      (form, [name, value]) => setAtPath(form, name.split('.'), value),
      opened.form,
    );
    const { frozen, to } = edited;
    return planChange(
      opened,
      frozen && to?.id !== opened.form.to?.id
        ? { ...edited, frozen: { ...frozen, to: resolveContact(to, opened.project) } }
        : edited,
    );
  };

/** Makes a signed or sent form print the current company and project details. */
export const updateDetails: FormCommand = opened =>
  opened.form.frozen
    ? planChange(opened, { ...opened.form, frozen: freezeDetails(thawDetails(opened), 'sent') })
    : { form: opened.form };

/** Drops the recipients. A frozen form still prints the project and the To that it had. */
export const moveToProject =
  (project: JobProject): FormCommand =>
  ({ form }) =>
    form.projectId === project.id
      ? { form }
      : {
          project,
          form: { ...form, projectId: project.id, to: null, copyTo: [], isCopyToConfirmed: true },
        };
