import { msg, plural } from '@lingui/core/macro';
import type { FieldProblem, PrintContext } from '../../../../domain/FormDefinition';
import { formatTimestampWithOffset, type Message } from '../../../../domain/locale';
import type { Fact, PdfBlock } from '../../../../domain/PdfBlock';
import { isBlankRow, joinParts } from '../../../../domain/services/text';
import type { SectionRules } from '../../../../domain/SignedSection';
import { buildHazardTable } from './buildHazardBlocks';
import { listUnratedIndexes, type Addendum, type HazardData } from './HazardData';

export const getAddendumTitle = (addendumNumber: number): Message =>
  msg`Addendum ${addendumNumber}`;

export const isBlankAddendum = ({ hazards }: Addendum): boolean => hazards.every(isBlankRow);

export const formatHazardNames = (
  { hazards }: Addendum,
  { resolveText }: Pick<PrintContext, 'resolveText'>,
): string =>
  joinParts(
    hazards.map(({ hazard }) => resolveText(hazard)),
    ', ',
  );

function buildAddendumBlock(
  addendum: Addendum,
  addendumNumber: number,
  context: PrintContext,
): PdfBlock {
  const { t } = context.locale;
  const time = formatTimestampWithOffset(addendum.addedAt, context.locale);
  const title = t(msg`Addendum ${addendumNumber}, added ${time}`);
  return isBlankAddendum(addendum)
    ? { kind: 'text', title, text: t(msg`No hazards are listed.`) }
    : buildHazardTable(title, addendum.hazards, context);
}

function listAddendumDetails(addendum: Addendum, context: PrintContext): Fact[] {
  const { locale } = context;
  return [
    { label: locale.t(msg`Hazards`), value: formatHazardNames(addendum, context) },
    { label: locale.t(msg`Time`), value: formatTimestampWithOffset(addendum.addedAt, locale) },
  ];
}

export const addendumRules: SectionRules<HazardData> = {
  mainTitle: msg`Original assessment`,
  listSections: ({ addenda }) =>
    addenda.map((addendum, index) => ({
      id: addendum.id,
      title: getAddendumTitle(index + 1),
      content: addendum,
      listKeyDetails: context => listAddendumDetails(addendum, context),
      buildBlocks: context => [buildAddendumBlock(addendum, index + 1, context)],
    })),
  omitSections: data => ({ ...data, addenda: [] }),
};

/** Addenda print last, so page 1 and the e-mail point to them. */
export function formatAddendumNotice({ addenda }: HazardData, { locale }: PrintContext): string {
  const addendumCount = addenda.length;
  return addendumCount > 0
    ? locale.t(
        msg`${plural(addendumCount, { one: 'This assessment has # addendum, printed at its end.', other: 'This assessment has # addenda, printed at its end.' })}`,
      )
    : '';
}

export const reviewAddenda = ({ addenda }: HazardData): FieldProblem[] =>
  addenda.flatMap((addendum, index) => {
    const addendumNumber = index + 1;
    if (isBlankAddendum(addendum)) {
      return {
        path: `addenda.${index}.addedAt`,
        message: msg`Addendum ${addendumNumber} lists no hazard.`,
      };
    }
    return listUnratedIndexes(addendum.hazards).map(rowIndex => ({
      path: `addenda.${index}.hazards.${rowIndex}.risk`,
      message: msg`Hazard ${{ rowNumber: rowIndex + 1 }} of addendum ${addendumNumber} has no risk rating.`,
    }));
  });
