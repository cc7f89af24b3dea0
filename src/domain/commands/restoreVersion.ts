import type { FieldForm } from '../entities/FieldForm';
import { selectFields } from '../services/formParts';
import { createVersion } from '../services/formVersions';
import { pinPrintedState } from '../services/revisions';
import { markSentIfDelivered } from './deliveryCommands';
import type { FormCommand } from './FormCommand';
import { setSignatures } from './planChange';

/** Brings back the content and additions of `versionRecord`. Tracking and History stay as they are. */
export const restoreVersion =
  (versionRecord: FieldForm): FormCommand =>
  opened => {
    const { form, definition } = opened;
    const version = pinPrintedState({ ...opened, form: versionRecord });
    const { date, from, currency, photos, attachments, signatures, frozen } = version;
    const versionId = createVersion(versionRecord, definition, 'merged').entry.id;
    const restored: FieldForm = {
      ...form,
      // Restoring the side that lost a merge is a choice too, unless tracking is still in question.
      conflicts: form.conflicts.filter(
        conflict =>
          conflict.versionId !== versionId || Object.keys(conflict.trackingValues).length > 0,
      ),
      date,
      from,
      currency,
      photos,
      attachments,
      signatures,
      frozen,
      signedWording: version.signedWording,
      status: 'draft',
      to: version.projectId === form.projectId ? version.to : null,
      data: {
        ...(version.data as object),
        ...selectFields(form.data, definition, 'tracking', 'printedTracking'),
      },
    };
    const delivered = markSentIfDelivered({ ...opened, form: restored });
    return {
      form: delivered.status === 'sent' ? delivered : setSignatures(restored, signatures),
      loss: {
        reason: 'versionRestored',
        signatures: form.signatures.filter(
          ({ imageUri }) => !signatures.some(signature => signature.imageUri === imageUri),
        ),
      },
    };
  };
