import type { FieldChanges } from '../../../domain/commands/editCommands';
import type { AttachedFile } from '../../../domain/entities/AttachedFile';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { splitFileName } from '../../../domain/services/attachments';

/** A field of a form that holds attached files. */
export interface AttachmentList {
  listFiles(form: FieldForm): AttachedFile[];
  planAddition(opened: OpenedForm, files: AttachedFile[]): FieldChanges;
  planRemoval(opened: OpenedForm, file: AttachedFile): FieldChanges;
}

const applyAddRule = ({ definition }: OpenedForm, data: unknown, files: AttachedFile[]): unknown =>
  files.reduce((current, file) => definition.attachmentRules?.add(current, file) ?? current, data);

const hasSameStem = (first: AttachedFile, second: AttachedFile): boolean =>
  splitFileName(first.name).stem === splitFileName(second.name).stem;

/** The attachments that every form has. They are content. */
export const formAttachmentList: AttachmentList = {
  listFiles: form => form.attachments,
  planAddition: (opened, files) => ({
    attachments: [...opened.form.attachments, ...files],
    data: applyAddRule(opened, opened.form.data, files),
  }),
  planRemoval: ({ form, definition: { attachmentRules } }, file) => {
    const attachments = form.attachments.filter(({ path }) => path !== file.path);
    // M-201.pdf and M-201.dwg are one document, which stays on the form while either does.
    const isLastFormat = !attachments.some(other => hasSameStem(other, file));
    return {
      attachments,
      data: attachmentRules && isLastFormat ? attachmentRules.remove(form.data, file) : form.data,
    };
  },
};
