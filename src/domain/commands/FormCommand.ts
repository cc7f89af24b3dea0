import type { FieldForm } from '../entities/FieldForm';
import type { FormVersion } from '../entities/FormVersion';
import type { JobProject } from '../entities/JobProject';
import type { Signature } from '../entities/Signature';
import type { Message } from '../locale';
import type { OpenedForm } from '../OpenedForm';

/** What a change takes off a form. The user is asked first, and the earlier state goes to History. */
export interface ChangeLoss {
  reason: Exclude<FormVersion['reason'], 'merged'>;
  signatures: Signature[];
  /** Present if an edit clears the signatures of this section only. */
  sectionTitle?: Message;
}

export interface FormChange {
  /** The same object as before if nothing changes. */
  form: FieldForm;
  loss?: ChangeLoss;
  /** The project that `form.projectId` now names. */
  project?: JobProject;
  /** True for a merged or derived result, which is saved without counting as a new edit. */
  isMerged?: boolean;
}

/** Describes a change and applies nothing. A form's session checks and applies the result. */
export type FormCommand = (opened: OpenedForm) => FormChange;
