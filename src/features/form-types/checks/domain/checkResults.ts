import { msg, plural } from '@lingui/core/macro';
import { z } from 'zod';
import type { FormText } from '../../../../domain/entities/FormText';
import type { PrintContext } from '../../../../domain/FormDefinition';
import { formatFact } from '../../../../domain/locale';
import type { TableCell } from '../../../../domain/PdfBlock';
import { joinParts, shorten } from '../../../../domain/services/text';

export const checkResultLabels = { pass: msg`Pass`, fail: msg`Fail`, na: msg`N/A` } as const;

/** `null` until the user answers. */
export const checkResultSchema = z.enum(['pass', 'fail', 'na']).nullable();
export type CheckResult = z.infer<typeof checkResultSchema>;

export interface LabelledCheck {
  label: FormText;
  result: CheckResult;
}

/** The notice is a summary. The checks table prints every label in full. */
const maxNoticeLength = 300;

/** Returns '' when no check failed. */
export function formatFailureNotice(
  checks: LabelledCheck[],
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

export function buildCheckRow(
  { label, result }: LabelledCheck,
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
