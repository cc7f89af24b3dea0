import {
  createBackupToken,
  inspectBackupToken,
  restoreBackupToken,
} from '../src/features/backup/application/backupTokens';

/** Saves a backup through the launched `services` of a test phone, and returns the zip's bytes. */
export async function createBackup(phone, services) {
  await services(createBackupToken).execute('save');
  return phone.savedFiles.at(-1).bytes;
}

/** Picks `zipBytes` in the file picker, and returns the staged backup. */
export function inspectBackup(phone, services, zipBytes) {
  phone.nextFile = zipBytes;
  return services(inspectBackupToken).execute();
}

/** Inspects and restores `zipBytes`, and returns the restore plan. */
export async function restoreBackup(phone, services, zipBytes) {
  const staged = await inspectBackup(phone, services, zipBytes);
  await services(restoreBackupToken).execute(staged);
  return staged.plan;
}
