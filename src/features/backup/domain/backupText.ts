import { dayText } from '../../../domain/services/calendar';
import { countText, joinParts } from '../../../domain/services/text';
import type { BackupManifest } from './backupFormat';
import type { RestorePlan } from './RestorePlan';

const maxListedNumbers = 30;
const nonBreakingSpace = '\u00A0';

export const reminderText = 'You have a month of work that is only on this device.';

export const describeLastBackup = (lastBackupAt: string | null): string =>
  lastBackupAt ? `Last backup ${dayText(lastBackupAt)}` : 'No backup yet';

export function describeContents({ forms, projects, files }: BackupManifest): string {
  const countFiles = (directory: string): number =>
    Object.keys(files).filter(path => path.startsWith(`${directory}/`)).length;
  return [
    countText(forms.length, 'form'),
    countText(projects.length, 'project'),
    countText(countFiles('images'), 'image'),
    countText(countFiles('sent'), 'sent PDF'),
  ]
    .map(text => text.replaceAll(' ', nonBreakingSpace))
    .join(', ');
}

/** Returns `''` if the backup is complete. */
export const describeOmissions = ({ missingFiles }: BackupManifest, unreadableCount = 0): string =>
  joinParts(
    [
      unreadableCount > 0 &&
        `The backup leaves out ${countText(unreadableCount, 'record')} that could not be read.`,
      missingFiles.length > 0 &&
        `${countText(missingFiles.length, 'image or PDF was', 'images or PDFs were')} already missing when the backup was made.`,
      unreadableCount + missingFiles.length > 0 && 'Keep your earlier backups.',
    ],
    ' ',
  );

/** Returns `''` if there are no duplicates. */
export function describeDuplicates(numbers: string[]): string {
  if (numbers.length === 0) {
    return '';
  }
  const unlistedCount = numbers.length - maxListedNumbers;
  const list = joinParts(
    [numbers.slice(0, maxListedNumbers).join(', '), unlistedCount > 0 && `${unlistedCount} more`],
    ' and ',
  );
  return `Different forms share ${countText(numbers.length, 'number')}, and all are kept:\n${list}`;
}

export interface PlanLine {
  label: string;
  count: number;
}

export const listPlanLines = ({
  formCounts,
  addedProjectCount,
  addsCompany,
}: RestorePlan): PlanLine[] =>
  [
    { label: 'Forms added', count: formCounts.added },
    { label: 'Unreadable forms recovered', count: formCounts.repaired },
    { label: 'Forms updated from the backup', count: formCounts.updated },
    { label: 'Forms newer on this device', count: formCounts.historyExtended },
    { label: 'Forms already up to date', count: formCounts.unchanged },
    { label: 'Forms skipped until you update the app', count: formCounts.skipped },
    { label: 'Projects added', count: addedProjectCount },
    { label: 'Company added', count: Number(addsCompany) },
  ].filter(({ count }) => count > 0);
