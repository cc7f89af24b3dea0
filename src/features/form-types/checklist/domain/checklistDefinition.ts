import { msg, plural } from '@lingui/core/macro';
import type { FieldProblem, FormDefinition, PrintContext } from '../../../../domain/FormDefinition';
import { formatFact, type Locale } from '../../../../domain/locale';
import type { Fact, PdfBlock } from '../../../../domain/PdfBlock';
import { isBlankCell, joinParts } from '../../../../domain/services/text';
import {
  buildCheckRow,
  checkResultLabels,
  formatFailureNotice,
} from '../../checks/domain/checkResults';
import { checklistVocabularies } from './builtInChecklists';
import {
  checklistSchema,
  createChecklistItem,
  type ChecklistData,
  type ChecklistItem,
} from './ChecklistData';
import { groupByHeading } from './checklistText';

const isPrinted = ({ label, result, note }: ChecklistItem): boolean =>
  ![label, result, note].every(isBlankCell);

/** "Fail: 1, Pass: 11", without the results that no item has. */
function formatResultCounts(items: ChecklistItem[], locale: Locale): string {
  const counts = (['fail', 'pass', 'na', null] as const).map(result => {
    const count = items.filter(item => isPrinted(item) && item.result === result).length;
    const label = locale.t(result ? checkResultLabels[result] : msg`Not checked`);
    return count > 0 && formatFact({ label, value: String(count) }, locale);
  });
  return joinParts(counts, ', ');
}

const listSummaryFacts = (
  { name, subject, items }: ChecklistData,
  { locale, resolveText }: PrintContext,
): Fact[] => [
  { label: locale.t(msg`Checklist`), value: resolveText(name) },
  { label: locale.t(msg`What was inspected`), value: subject },
  { label: locale.t(msg`Result`), value: formatResultCounts(items, locale) },
];

function buildChecklistBlocks(data: ChecklistData, context: PrintContext): PdfBlock[] {
  const { t } = context.locale;
  return [
    { kind: 'facts', facts: listSummaryFacts(data, context) },
    ...groupByHeading(data.items.filter(isPrinted)).map(({ heading, items }, index): PdfBlock => ({
      kind: 'table',
      title: context.resolveText(heading) || t(index === 0 ? msg`Checks` : msg`Other checks`),
      isShortList: true,
      columns: [
        { heading: t(msg`Check`), weight: 50 },
        { heading: t(msg`Result`), weight: 16 },
        { heading: t(msg`Note`), weight: 34, optional: true },
      ],
      rows: items.map(item => [...buildCheckRow(item, context), item.note]),
    })),
    { kind: 'text', title: t(msg`Remarks`), text: data.remarks },
  ];
}

function reviewAnswers({ items }: ChecklistData): FieldProblem[] {
  const isUnanswered = (item: ChecklistItem): boolean => isPrinted(item) && item.result === null;
  const checkCount = items.filter(isUnanswered).length;
  const message = msg`${plural(checkCount, { one: '# check has no answer.', other: '# checks have no answer.' })}`;
  return checkCount > 0 ? [{ path: `items.${items.findIndex(isUnanswered)}.result`, message }] : [];
}

export const checklistDefinition: FormDefinition<ChecklistData> = {
  type: 'checklist',
  name: msg`Checklist`,
  purpose: msg`Inspect a lift, a ladder or the site`,
  standingRecipientsLabel: msg`Use for every Checklist on this project`,
  isSafetyForm: true,
  defaultPrefix: 'CL-',
  schema: checklistSchema,
  vocabularies: checklistVocabularies,
  signedBy: { role: 'inspector', roleName: msg`Inspected by`, signer: 'from' },

  blank: () => ({ name: '', subject: '', items: [], remarks: '' }),
  needsSignature: () => true,
  listTitle: ({ name, subject }) => [name, subject].filter(part => !isBlankCell(part)),
  keyDetails: listSummaryFacts,
  blocks: buildChecklistBlocks,
  getNotice: ({ items }, context) => formatFailureNotice(items, context),
  listReviewItems: reviewAnswers,
  duplicate: data => ({
    ...data,
    items: data.items.map(({ label, heading }) => createChecklistItem(label, heading)),
    remarks: '',
  }),
};
