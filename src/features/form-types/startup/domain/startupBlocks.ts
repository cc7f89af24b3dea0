import { msg, plural } from '@lingui/core/macro';
import type { PrintContext } from '../../../../domain/FormDefinition';
import { formatFact } from '../../../../domain/locale';
import type { PdfBlock, TableCell } from '../../../../domain/PdfBlock';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { isBlankRow, joinParts, shorten } from '../../../../domain/services/text';
import { checkResultLabels, type EquipmentCheck, type StartupData } from './StartupData';

/** The notice is a summary. The checks table prints every label in full. */
const maxNoticeLength = 300;

/** Returns '' when no check failed. */
export function formatFailureNotice(
  checks: EquipmentCheck[],
  { locale, resolveText }: PrintContext,
): string {
  const failedLabels = checks
    .filter(check => check.result === 'fail')
    .map(check => resolveText(check.label));
  const failureCount = failedLabels.length;
  if (failureCount === 0) {
    return '';
  }
  const label = locale.t(
    msg`${plural(failureCount, { one: '# failed check', other: '# failed checks' })}`,
  );
  const value = joinParts(failedLabels, ', ');
  return shorten(value ? formatFact({ label, value }, locale) : label, maxNoticeLength);
}

function buildCheckRow(
  { label, result }: EquipmentCheck,
  { locale, resolveText }: PrintContext,
): TableCell[] {
  const { t } = locale;
  if (result === 'fail') {
    return [
      { text: resolveText(label), bold: true },
      { text: t(msg`FAIL`), bold: true },
    ];
  }
  return [resolveText(label), t(result ? checkResultLabels[result] : msg`Not checked`)];
}

export function buildStartupBlocks(data: StartupData, context: PrintContext): PdfBlock[] {
  const { locale, resolveText } = context;
  const { t } = locale;
  return [
    {
      kind: 'facts',
      facts: [
        { label: t(msg`Equipment`), value: resolveText(data.equipment) },
        { label: t(msg`Unit tag`), value: data.unitTag },
        { label: t(msg`Location`), value: data.location },
        { label: t(msg`Make`), value: data.make },
        { label: t(msg`Model`), value: data.model },
        { label: t(msg`Serial`), value: data.serial },
      ],
    },
    {
      kind: 'table',
      title: t(msg`Readings`),
      columns: [
        { heading: t(msg`Parameter`), weight: 50 },
        { heading: t(msg`Rated`), weight: 16, align: 'right', optional: true },
        { heading: t(msg`Measured`), weight: 16, align: 'right' },
        { heading: t(msg`Unit`), weight: 18 },
      ],
      rows: data.readings
        .filter(reading => !isBlankRow(reading))
        .map(({ param, rated, value, unit }) => [
          resolveText(param),
          formatNumericInput(rated, locale),
          formatNumericInput(value, locale),
          resolveText(unit),
        ]),
    },
    {
      kind: 'table',
      title: t(msg`Checks`),
      columns: [
        { heading: t(msg`Check`), weight: 82 },
        { heading: t(msg`Result`), weight: 18 },
      ],
      rows: data.checks
        .filter(check => !isBlankRow(check))
        .map(check => buildCheckRow(check, context)),
    },
    { kind: 'text', title: t(msg`Deficiencies`), text: data.deficiencies },
  ];
}
