import {
  backupStatusToken,
  createBackupToken,
  inspectBackupToken,
  restoreBackupToken,
} from '../src/features/backup/application/backupTokens';
import { getDefaultChoices, listDeletedRecords } from '../src/features/backup/domain/RestorePlan';

/** Saves a backup through the launched `services` of a test phone, and returns the zip's bytes. */
export async function createBackup(phone, services, request = undefined) {
  const backup = await services(createBackupToken).execute('save', request);
  await services(backupStatusToken).recordBackup(backup);
  return phone.savedFiles.at(-1).bytes;
}

/** Picks `zipBytes` in the file picker, and returns the staged backup. */
export function inspectBackup(phone, services, zipBytes) {
  phone.nextFile = zipBytes;
  return services(inspectBackupToken).execute();
}

/** Unless `choices` says otherwise, the user ticks every deleted record and replaces the old phone. */
export function confirmRestore(services, staged, choices = {}) {
  const { plan } = staged;
  return services(restoreBackupToken).execute(staged, {
    ...getDefaultChoices(plan),
    tickedIds: new Set(listDeletedRecords(plan).map(({ id }) => id)),
    identity: plan.identityQuestion === 'joinOrReplace' ? 'replace' : null,
    ...choices,
  });
}

/** Inspects and restores `zipBytes`, and returns the restore plan. */
export async function restoreBackup(phone, services, zipBytes, choices = {}) {
  const staged = await inspectBackup(phone, services, zipBytes);
  await confirmRestore(services, staged, choices);
  return staged.plan;
}
