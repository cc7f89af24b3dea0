import { msg, plural } from '@lingui/core/macro';
import { formatCalendarDate, formatInteger, type Locale } from '../../../domain/locale';
import { formatFormCount, formatProjectCount } from '../../../domain/services/recordCounts';
import { joinParts } from '../../../domain/services/text';
import type { BackupManifest } from './backupFormat';

const nonBreakingSpace = '\u00A0';

export const reminderMessage = msg`Signed or sent work has had no backup for a week.`;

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

export function describeScope({ scope, projectName }: BackupManifest, { t }: Locale): string {
  const messages = {
    everything: msg`Backup of everything`,
    newWork: msg`Backup of new work`,
    project: msg`Backup of the project ${projectName}`,
    setup: msg`Setup file`,
  };
  return t(messages[scope]);
}

export const describeSource = ({ createdAt, phone }: BackupManifest, locale: Locale): string =>
  joinParts([formatCalendarDate(createdAt, locale), phone.yourName, phone.initials]);

export function describeContents(
  { scope, forms, projects, files }: BackupManifest,
  locale: Locale,
): string {
  if (scope === 'setup') {
    return locale.t(
      msg`Company settings and ${{ projects: formatProjectCount(projects.length, locale) }}`,
    );
  }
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
