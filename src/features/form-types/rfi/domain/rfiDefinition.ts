import { msg } from '@lingui/core/macro';
import { getNumericValue } from '../../../../domain/entities/NumericInput';
import type { FormDefinition, PrintContext } from '../../../../domain/FormDefinition';
import { formatCalendarDate, formatMoney, type Locale } from '../../../../domain/locale';
import type { Fact, PdfBlock } from '../../../../domain/PdfBlock';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { joinParts } from '../../../../domain/services/text';
import { buildAttachmentBlock } from '../../../attachments/domain';
import { isAnswered, rfiSchema, type RfiData } from './RfiData';

const emptyAnswer = { answer: '', answeredOn: null, answeredBy: '', answerAttachments: [] };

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

function getEstimateFacts(
  { estimatedCost, estimatedDays }: RfiData,
  { locale, currency }: PrintContext,
): Fact[] {
  const cost = getNumericValue(estimatedCost);
  return [
    {
      label: locale.t(msg`Estimated cost`),
      value: cost === null ? '' : formatMoney(cost, currency, locale),
    },
    { label: locale.t(msg`Estimated days`), value: formatNumericInput(estimatedDays, locale) },
  ];
}

function buildAnswerBlocks(data: RfiData, locale: Locale): PdfBlock[] {
  const { t } = locale;
  if (data.hasResponseBox && !isAnswered(data)) {
    return [
      {
        kind: 'responseBox',
        title: t(msg`Response`),
        labels: [t(msg`Answered by`), t(msg`Signature`), t(msg`Date`)],
      },
    ];
  }
  const name = data.answeredBy.trim();
  const lines = [
    data.answer.trim(),
    name && t(msg`Answered by ${name}`),
    data.answeredOn && t(msg`Answered on ${{ date: formatCalendarDate(data.answeredOn, locale) }}`),
  ];
  return [
    { kind: 'text', title: t(msg`Answer received`), text: joinParts(lines, '\n') },
    buildAttachmentBlock(t(msg`Files attached to the answer`), data.answerAttachments, locale),
  ];
}

function buildRfiBlocks(data: RfiData, context: PrintContext): PdfBlock[] {
  const { locale } = context;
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
    { kind: 'facts', facts: getEstimateFacts(data, context) },
    ...buildAnswerBlocks(data, locale),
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
    estimatedCost: null,
    estimatedDays: null,
    hasResponseBox: true,
    ...emptyAnswer,
  }),
  needsSignature: () => false,
  listTitle: ({ subject, question }) => subject.trim() || question,
  keyDetails: (data, context) => [
    { label: context.locale.t(msg`Subject`), value: data.subject },
    ...getRequestFacts(data, context.locale),
    { label: context.locale.t(msg`Impact`), value: formatImpact(data, context.locale) },
    ...getEstimateFacts(data, context),
  ],
  blocks: buildRfiBlocks,
  getNotice: ({ subject }) => subject,
  // A copied `neededBy` could make the new RFI overdue as soon as it is sent.
  duplicate: data => ({ ...data, ...emptyAnswer, neededBy: null }),
  fieldKinds: {
    answer: 'printedTracking',
    answeredOn: 'printedTracking',
    answeredBy: 'printedTracking',
    answerAttachments: 'printedTracking',
  },
  files: ({ answerAttachments }) => answerAttachments.map(({ path }) => path),
  listAttachments: ({ answerAttachments }) => answerAttachments,
  getFollowUp: data => ({ isAnswered: isAnswered(data), neededBy: data.neededBy }),
};
