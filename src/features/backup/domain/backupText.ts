import { msg, plural } from '@lingui/core/macro';
import { formatCalendarDate, formatInteger, type Locale } from '../../../domain/locale';
import { formatFormCount, formatProjectCount } from '../../../domain/services/recordCounts';
import { joinParts } from '../../../domain/services/text';
import type { BackupManifest } from './backupFormat';
import type { RestorePlan } from './RestorePlan';

const maxListedNumbers = 30;
const nonBreakingSpace = '\u00A0';

export const reminderMessage = msg`You have a month of work that is only on this device.`;

export const describeLastBackup = (lastBackupAt: string | null, locale: Locale): string =>
  lastBackupAt
    ? locale.t(msg`Last backup ${{ date: formatCalendarDate(lastBackupAt, locale) }}`)
    : locale.t(msg`No backup yet`);

function formatImageCount(count: number, locale: Locale): string {
  const formattedCount = formatInteger(count, locale);
  return locale.t(
    msg`${plural(count, { one: `${formattedCount} image`, other: `${formattedCount} images` })}`,
  );
}

function formatSentPdfCount(count: number, locale: Locale): string {
  const formattedCount = formatInteger(count, locale);
  return locale.t(
    msg`${plural(count, { one: `${formattedCount} sent PDF`, other: `${formattedCount} sent PDFs` })}`,
  );
}

export function describeContents(
  { forms, projects, files }: BackupManifest,
  locale: Locale,
): string {
  const countFiles = (directory: string): number =>
    Object.keys(files).filter(path => path.startsWith(`${directory}/`)).length;
  const imageCount = countFiles('images');
  const pdfCount = countFiles('sent');
  return [
    formatFormCount(forms.length, locale),
    formatProjectCount(projects.length, locale),
    formatImageCount(imageCount, locale),
    formatSentPdfCount(pdfCount, locale),
  ]
    .map(text => text.replaceAll(' ', nonBreakingSpace))
    .join(', ');
}

/** Returns `''` if the backup is complete. */
export function describeOmissions(
  { missingFiles }: BackupManifest,
  { t }: Locale,
  unreadableCount = 0,
): string {
  const missingCount = missingFiles.length;
  return joinParts(
    [
      unreadableCount > 0 &&
        t(
          msg`${plural(unreadableCount, { one: 'The backup leaves out # record that could not be read.', other: 'The backup leaves out # records that could not be read.' })}`,
        ),
      missingCount > 0 &&
        t(
          msg`${plural(missingCount, { one: '# image or PDF was already missing when the backup was made.', other: '# images or PDFs were already missing when the backup was made.' })}`,
        ),
      unreadableCount + missingCount > 0 && t(msg`Keep your earlier backups.`),
    ],
    ' ',
  );
}

/** Returns `''` if there are no duplicates. */
export function describeDuplicates(numbers: string[], { t }: Locale): string {
  if (numbers.length === 0) {
    return '';
  }
  const numberCount = numbers.length;
  const listedNumbers = numbers.slice(0, maxListedNumbers).join(', ');
  const unlistedCount = numberCount - maxListedNumbers;
  return [
    t(
      msg`${plural(numberCount, { one: 'Different forms share # number, and all are kept:', other: 'Different forms share # numbers, and all are kept:' })}`,
    ),
    unlistedCount > 0 ? t(msg`${listedNumbers} and ${unlistedCount} more`) : listedNumbers,
  ].join('\n');
}

export interface PlanLine {
  label: string;
  count: number;
}

export const listPlanLines = (
  { formCounts, addedProjectCount, addsCompany }: RestorePlan,
  { t }: Locale,
): PlanLine[] =>
  [
    { label: t(msg`Forms added`), count: formCounts.added },
    { label: t(msg`Unreadable forms recovered`), count: formCounts.repaired },
    { label: t(msg`Forms updated from the backup`), count: formCounts.updated },
    { label: t(msg`Forms newer on this device`), count: formCounts.historyExtended },
    { label: t(msg`Forms already up to date`), count: formCounts.unchanged },
    { label: t(msg`Forms skipped until you update the app`), count: formCounts.skipped },
    { label: t(msg`Projects added`), count: addedProjectCount },
    { label: t(msg`Company added`), count: Number(addsCompany) },
  ].filter(({ count }) => count > 0);
