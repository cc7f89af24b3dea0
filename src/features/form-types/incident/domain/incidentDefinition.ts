import { msg } from '@lingui/core/macro';
import type { FieldProblem, FormDefinition } from '../../../../domain/FormDefinition';
import { formatCalendarDate } from '../../../../domain/locale';
import { isBlankRow } from '../../../../domain/services/text';
import { buildIncidentBlocks } from './buildIncidentBlocks';
import {
  createBlankIncident,
  incidentLabels,
  incidentSchema,
  regulatorNotice,
  treatmentVocabulary,
  type CorrectiveAction,
  type IncidentData,
} from './IncidentData';

function reviewAction(row: CorrectiveAction, index: number): FieldProblem[] {
  const rowNumber = index + 1;
  const items = [
    !row.owner.trim() && {
      path: `actions.${index}.owner`,
      message: msg`Action ${rowNumber} has no owner.`,
    },
    !row.dueOn && {
      path: `actions.${index}.action`,
      message: msg`Action ${rowNumber} has no date.`,
    },
  ];
  return isBlankRow(row) ? [] : items.filter(item => item !== false);
}

const reviewIncident = ({ kind, occurredOn, description, actions }: IncidentData): FieldProblem[] =>
  [
    !kind && { path: 'kind', message: msg`The kind of incident is not chosen.` },
    !occurredOn && { path: 'occurredOn', message: msg`The incident has no date.` },
    !description.trim() && { path: 'description', message: msg`What happened is not described.` },
    ...actions.flatMap(reviewAction),
  ].filter(item => item !== false);

export const incidentDefinition: FormDefinition<IncidentData> = {
  type: 'incident',
  name: msg`Incident Report`,
  purpose: msg`An injury, a near miss or damage`,
  isConfidential: true,
  isSafetyForm: true,
  defaultPrefix: 'IR-',
  schema: incidentSchema,
  vocabularies: [treatmentVocabulary],
  signedBy: { role: 'reporter', roleName: msg`Reported by`, signer: 'from' },

  blank: createBlankIncident,
  needsSignature: () => true,
  // Any typed field can name a person or an injury, so none appears outside the form and its PDF.
  listTitle: () => '',
  keyDetails: ({ occurredOn }, { locale }) => [
    {
      label: locale.t(incidentLabels.occurredOn),
      value: occurredOn ? formatCalendarDate(occurredOn, locale) : '',
    },
  ],
  blocks: buildIncidentBlocks,
  getNotice: (_data, { locale }) => locale.t(regulatorNotice),
  listReviewItems: reviewIncident,
  // For another person in the same incident, so it keeps only when and where.
  duplicate: ({ kind, occurredOn, time, location }) => ({
    ...createBlankIncident(),
    kind,
    occurredOn,
    time,
    location,
  }),
};
