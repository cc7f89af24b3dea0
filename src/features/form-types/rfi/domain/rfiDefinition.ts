import { msg } from '@lingui/core/macro';
import type { FormDefinition, PrintContext } from '../../../../domain/FormDefinition';
import { formatCalendarDate, type Locale } from '../../../../domain/locale';
import type { Fact, PdfBlock } from '../../../../domain/PdfBlock';
import { joinParts } from '../../../../domain/services/text';
import { isAnswered, rfiSchema, type RfiData } from './RfiData';

const emptyAnswer = { answer: '', answeredOn: null };

const getRequestFacts = (data: RfiData, locale: Locale): Fact[] => [
  {
    label: locale.t(msg`Response needed by`),
    value: data.neededBy ? formatCalendarDate(data.neededBy, locale) : '',
  },
  { label: locale.t(msg`Drawing`), value: data.drawing },
  { label: locale.t(msg`Spec section`), value: data.specSection },
  { label: locale.t(msg`Location`), value: data.location },
];

const formatImpact = ({ costImpact, scheduleImpact }: RfiData, { t }: Locale): string =>
  joinParts([costImpact && t(msg`Cost`), scheduleImpact && t(msg`Schedule`)], ', ');

function buildRfiBlocks(data: RfiData, { locale }: PrintContext): PdfBlock[] {
  const { t } = locale;
  return [
    { kind: 'facts', facts: getRequestFacts(data, locale) },
    { kind: 'text', title: t(msg`Question`), text: data.question },
    { kind: 'text', title: t(msg`Suggested answer`), text: data.suggestion },
    {
      kind: 'checklist',
      title: t(msg`Impact`),
      items: [
        { label: t(msg`Cost impact`), ticked: data.costImpact },
        { label: t(msg`Schedule impact`), ticked: data.scheduleImpact },
      ],
    },
    {
      kind: 'text',
      title: t(msg`Answer received`),
      text: joinParts(
        [
          data.answer.trim(),
          data.answeredOn &&
            t(msg`Answered on ${{ date: formatCalendarDate(data.answeredOn, locale) }}`),
        ],
        '\n',
      ),
    },
  ];
}

export const rfiDefinition: FormDefinition<RfiData> = {
  type: 'rfi',
  name: msg`RFI`,
  purpose: msg`Ask a question, with photos`,
  standingRecipientsLabel: msg`Use for every RFI on this project`,
  defaultPrefix: 'RFI-',
  maxPhotoCount: 10,
  schema: rfiSchema,
  signedBy: { role: 'requestedBy', roleName: msg`Requested by`, signer: 'from', optional: true },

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
  keyDetails: (data, { locale }) => [
    { label: locale.t(msg`Subject`), value: data.subject },
    ...getRequestFacts(data, locale),
    { label: locale.t(msg`Impact`), value: formatImpact(data, locale) },
  ],
  blocks: buildRfiBlocks,
  getNotice: ({ subject }) => subject,
  // A copied `neededBy` could make the new RFI overdue as soon as it is sent.
  duplicate: data => ({ ...data, ...emptyAnswer, neededBy: null }),
  fieldKinds: { answer: 'printedTracking', answeredOn: 'printedTracking' },
  getFollowUp: data => ({ isAnswered: isAnswered(data), neededBy: data.neededBy }),
};
