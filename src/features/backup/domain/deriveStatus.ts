import { markSentIfDelivered } from '../../../domain/commands/deliveryCommands';
import { setSignatures } from '../../../domain/commands/planChange';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { OpenedForm } from '../../../domain/OpenedForm';

/** A merged form is Sent only if a confirmed copy prints it as it is, under a revision of its own. */
export function deriveStatus(opened: OpenedForm): FieldForm {
  const { frozen, to, signatures } = opened.form;
  const form: FieldForm = {
    ...opened.form,
    status: 'draft',
    frozen: frozen && { ...frozen, to: frozen.to ?? to },
  };
  const delivered = frozen ? markSentIfDelivered({ ...opened, form }) : form;
  return delivered.status === 'sent' ? delivered : setSignatures(form, signatures);
}

/** A retired revision can show that other content went out under a Sent form's revision. */
export const checkRetiredRevisions = (opened: OpenedForm): FieldForm =>
  opened.form.status === 'sent' && opened.form.retiredRevisions.length > 0
    ? deriveStatus(opened)
    : opened.form;
