import { msg } from '@lingui/core/macro';
import type { Message } from '../locale';
import type { OpenedForm } from '../OpenedForm';
import { computeDigest, serializeCanonically } from './digest';
import { getContentData } from './formParts';
import { getOutdatedProjectName } from './printedDetails';
import { findContacts } from './recipients';

/** Something on a form that looks unfinished. */
export interface ReviewItem {
  /** A stable key, stored once the user accepts the item. */
  id: string;
  message: Message;
  /** The dotted name of the field to go to. Without it, the item leads to the editor. */
  fieldName?: string;
}

function isEmptyForm({ form, definition, company, project }: OpenedForm): boolean {
  const { kinds } = definition;
  const blankData = definition.blank(company, project);
  const blankOfKind = kinds?.applyKind(blankData, kinds.getKind(form.data), company) ?? blankData;
  const [content, blankContent] = [form.data, blankOfKind].map(data =>
    serializeCanonically(getContentData(data, definition)),
  );
  return content === blankContent && form.photos.length + form.attachments.length === 0;
}

/** Identifies the row of `path`, such as `items.0.qty`, since another row can take its index. */
function getRowDigest(data: unknown, path: string): string {
  const [listName = '', index] = path.split('.');
  return computeDigest((data as Record<string, unknown[]>)[listName]?.[Number(index)]);
}

function reviewTo(opened: OpenedForm): ReviewItem[] {
  // A moved form has no To of its own, but may still print one.
  const to = opened.form.to ?? opened.form.frozen?.to;
  const [contact] = findContacts(opened.project, [to?.id]);
  if (!to || contact?.email) {
    return [];
  }
  return [
    {
      id: `to/${to.id}`,
      fieldName: 'to',
      message: contact
        ? msg`${{ name: contact.name }} has no e-mail address, and will not get this form by e-mail.`
        : msg`${{ name: to.name }} is no longer a contact of this project, and will not get this form by e-mail.`,
    },
  ];
}

/** The one list that is shown before signing and before sending. */
export function listReviewItems(opened: OpenedForm): ReviewItem[] {
  const { form, definition } = opened;
  const projectName = getOutdatedProjectName(opened);
  return [
    ...(isEmptyForm(opened) ? [{ id: 'empty', message: msg`This form is empty.` }] : []),
    ...(definition.listReviewItems?.(form.data) ?? []).map(({ path, message }) => ({
      id: `${path}/${getRowDigest(form.data, path)}`,
      message,
      fieldName: `data.${path}`,
    })),
    ...reviewTo(opened),
    ...(projectName === undefined
      ? []
      : [
          {
            id: `project/${form.projectId}`,
            message: msg`This form still prints the project ${projectName}.`,
          },
        ]),
  ];
}
