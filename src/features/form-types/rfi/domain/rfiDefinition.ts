import type { FormDefinition } from '../../../../domain/FormDefinition';
import type { Fact, PdfBlock } from '../../../../domain/PdfBlock';
import { dayText } from '../../../../domain/services/calendar';
import { joinParts } from '../../../../domain/services/text';
import { buildPhotoBlock } from '../../../photos';
import { isAnswered, rfiSchema, type RfiData } from './RfiData';

const emptyAnswer = { answer: '', answeredOn: null };

const formatOptionalDay = (day: string | null): string => (day ? dayText(day) : '');

const getSubjectFact = ({ subject }: RfiData): Fact => ({ label: 'Subject', value: subject });

const getDeadlineFact = ({ neededBy }: RfiData): Fact => ({
  label: 'Response needed by',
  value: formatOptionalDay(neededBy),
});

const getReferenceFacts = (data: RfiData): Fact[] => [
  { label: 'Drawing', value: data.drawing },
  { label: 'Spec section', value: data.specSection },
  { label: 'Location', value: data.location },
];

function buildRfiBlocks(data: RfiData): PdfBlock[] {
  return [
    { kind: 'notice', text: data.subject },
    {
      kind: 'facts',
      facts: [
        getDeadlineFact(data),
        { label: 'Cost impact', value: data.costImpact ? 'Yes' : '' },
        { label: 'Schedule impact', value: data.scheduleImpact ? 'Yes' : '' },
        ...getReferenceFacts(data),
      ],
    },
    { kind: 'text', title: 'Question', text: data.question },
    { kind: 'text', title: 'Suggested answer', text: data.suggestion },
    {
      kind: 'text',
      title: 'Answer received',
      text: joinParts(
        [data.answer.trim(), data.answeredOn && `Answered on ${dayText(data.answeredOn)}`],
        '\n',
      ),
    },
    buildPhotoBlock(data.photos),
  ];
}

export const rfiDefinition: FormDefinition<RfiData> = {
  type: 'rfi',
  name: 'RFI',
  purpose: 'Ask a question, with photos',
  defaultPrefix: 'RFI-',
  firstCopyTo: 'everyone',
  schema: rfiSchema,
  signedBy: { role: 'Requested by', signer: 'from', optional: true },

  blank: () => ({
    subject: '',
    question: '',
    suggestion: '',
    neededBy: null,
    costImpact: false,
    scheduleImpact: false,
    photos: [],
    drawing: '',
    specSection: '',
    location: '',
    ...emptyAnswer,
  }),
  needsSignature: () => false,
  listTitle: ({ subject, question }) => subject.trim() || question,
  keyDetails: data => [getSubjectFact(data), getDeadlineFact(data), ...getReferenceFacts(data)],
  blocks: buildRfiBlocks,
  files: ({ photos }) => photos.map(photo => photo.uri),
  // A copied `neededBy` could make the new RFI overdue as soon as it is sent.
  duplicate: data => ({ ...data, ...emptyAnswer, photos: [], neededBy: null }),
  vouched: data => ({ ...data, ...emptyAnswer }),
  awaiting: data => (isAnswered(data) ? undefined : { by: data.neededBy }),
};
