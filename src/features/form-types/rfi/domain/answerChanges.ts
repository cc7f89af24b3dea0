import type { FieldChanges } from '../../../../domain/commands/editCommands';
import type { AttachedFile } from '../../../../domain/entities/AttachedFile';
import type { FieldForm } from '../../../../domain/entities/FieldForm';
import { dayOf } from '../../../../domain/services/calendar';
import type { AttachmentList } from '../../../attachments/domain';
import { isAnswered, type RfiData } from './RfiData';

type AnswerFieldName = 'answer' | 'answeredBy' | 'answerAttachments';

/** The first part of an answer dates it `today`, unless it has a date. Deleting the last deletes the date. */
export function planAnswerChange<Name extends AnswerFieldName>(
  data: RfiData,
  name: Name,
  value: RfiData[Name],
  today: string,
): FieldChanges {
  const undated = { ...data, answeredOn: null };
  const answeredOn = data.answeredOn ?? (isAnswered(undated) ? null : today);
  return {
    [`data.${name}`]: value,
    'data.answeredOn': isAnswered({ ...undated, [name]: value }) ? answeredOn : null,
  };
}

const listFiles = (form: FieldForm): AttachedFile[] => (form.data as RfiData).answerAttachments;

export function createAnswerAttachmentList(now: () => Date): AttachmentList {
  const planFiles = (form: FieldForm, files: AttachedFile[]): FieldChanges =>
    planAnswerChange(
      form.data as RfiData,
      'answerAttachments',
      files.map(file => ({ ...file, id: file.path })),
      dayOf(now()),
    );
  return {
    listFiles,
    planAddition: ({ form }, files) => planFiles(form, [...listFiles(form), ...files]),
    planRemoval: ({ form }, file) =>
      planFiles(
        form,
        listFiles(form).filter(({ path }) => path !== file.path),
      ),
  };
}
