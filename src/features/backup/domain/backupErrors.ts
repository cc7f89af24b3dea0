import { Refusal } from '../../../domain/errors';
import { groupDigits, shorten } from '../../../domain/services/text';

const maxPathLength = 100;
const bytesPerMegabyte = 1_000_000;

export class ForeignFileError extends Refusal {
  constructor() {
    super('This file is not a Triplicate backup. Look for a zip named “Triplicate-backup”.');
  }
}

export class MultipleBackupsError extends Refusal {
  constructor(backupCount: number) {
    super(`This zip holds ${backupCount} backups. Zip each by itself, and restore them in turn.`);
  }
}

export class EncryptedBackupError extends Refusal {
  constructor() {
    super('This zip has a password. Unzip it on a computer and zip it again without one.');
  }
}

export class DamagedBackupError extends Refusal {
  constructor(problem: string) {
    super(`This backup is damaged: ${problem}. Try another copy of it, or an earlier backup.`);
  }
}

export class DamagedEntryError extends DamagedBackupError {
  constructor(path: string, problem: string) {
    super(`“${shorten(path, maxPathLength)}” ${problem}`);
  }
}

export class NewerBackupError extends Refusal {
  constructor() {
    super('This backup was made by a newer version of Triplicate. Update the app to restore it.');
  }
}

export class UnsafePathError extends Refusal {
  constructor(path: string) {
    super(
      `This zip is not safe to open: “${shorten(path, maxPathLength)}” points outside its folder.`,
    );
  }
}

export class OversizedRecordError extends Refusal {
  constructor(name: string) {
    super(`${shorten(name, maxPathLength)} would pass the limit of 1 MB once restored.`);
  }
}

export class InsufficientSpaceError extends Refusal {
  constructor(requiredBytes: number, freeBytes: number) {
    const required = groupDigits(Math.ceil(requiredBytes / bytesPerMegabyte));
    const free = groupDigits(Math.floor(freeBytes / bytesPerMegabyte));
    super(
      `This backup needs ${required} MB of free space, and this device has ${free} MB. Free some space and try again.`,
    );
  }
}
