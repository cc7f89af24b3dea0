import type { FormDefinition } from '../../../../domain/FormDefinition';
import type { Fact, PdfBlock } from '../../../../domain/PdfBlock';
import { dayText } from '../../../../domain/services/calendar';
import { joinParts } from '../../../../domain/services/text';

import { isAnswered, rfiSchema, type RfiData } from './RfiData';

const emptyAnswer = { answer: '', answeredOn: null };

const getRequestFacts = (data: RfiData): Fact[] => [
  { label: 'Response needed by', value: data.neededBy ? dayText(data.neededBy) : '' },
  { label: 'Drawing', value: data.drawing },
  { label: 'Spec section', value: data.specSection },
  { label: 'Location', value: data.location },
];

const formatImpact = ({ costImpact, scheduleImpact }: RfiData): string =>
  joinParts([costImpact && 'Cost', scheduleImpact && 'Schedule'], ', ');

function buildRfiBlocks(data: RfiData): PdfBlock[] {
  return [
    { kind: 'facts', facts: getRequestFacts(data) },
    { kind: 'text', title: 'Question', text: data.question },
    { kind: 'text', title: 'Suggested answer', text: data.suggestion },
    {
      kind: 'checklist',
      title: 'Impact',
      items: [
        { label: 'Cost impact', ticked: data.costImpact },
        { label: 'Schedule impact', ticked: data.scheduleImpact },
      ],
    },
    {
      kind: 'text',
      title: 'Answer received',
      text: joinParts(
        [data.answer.trim(), data.answeredOn && `Answered on ${dayText(data.answeredOn)}`],
        '\n',
      ),
    },
  ];
}

export const rfiDefinition: FormDefinition<RfiData> = {
  type: 'rfi',
  name: 'RFI',
  purpose: 'Ask a question, with photos',
  defaultPrefix: 'RFI-',
  schema: rfiSchema,
  signedBy: { role: 'requestedBy', roleName: 'Requested by', signer: 'from', optional: true },

  blank: () => ({
    subject: '',
    question: '',
    suggestion: '',
    neededBy: null,
    costImpact: false,
    scheduleImpact: false,

    drawing: '',
    specSection: '',
    location: '',
    ...emptyAnswer,
  }),
  needsSignature: () => false,
  listTitle: ({ subject, question }) => subject.trim() || question,
  keyDetails: data => [
    { label: 'Subject', value: data.subject },
    ...getRequestFacts(data),
    { label: 'Impact', value: formatImpact(data) },
  ],
  blocks: buildRfiBlocks,
  getNotice: ({ subject }) => subject,
  // A copied `neededBy` could make the new RFI overdue as soon as it is sent.
  duplicate: data => ({ ...data, ...emptyAnswer, neededBy: null }),
  fieldKinds: { answer: 'printedTracking', answeredOn: 'printedTracking' },
  getFollowUp: data => ({ isAnswered: isAnswered(data), neededBy: data.neededBy }),
};
