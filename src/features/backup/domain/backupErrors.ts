import { msg } from '@lingui/core/macro';
import { DomainError } from '../../../domain/errors';
import { formatInteger, type Message } from '../../../domain/locale';
import { shorten } from '../../../domain/services/text';

const maxPathLength = 100;
const bytesPerMegabyte = 1_000_000;

export class ForeignFileError extends DomainError {
  constructor() {
    super(msg`This file is not a Triplicate backup. Look for a zip named “Triplicate-backup”.`);
  }
}

export class MultipleBackupsError extends DomainError {
  constructor(backupCount: number) {
    super(
      msg`This zip holds ${backupCount} backups. Zip each by itself, and restore them in turn.`,
    );
  }
}

export class EncryptedBackupError extends DomainError {
  constructor() {
    super(msg`This zip has a password. Unzip it on a computer and zip it again without one.`);
  }
}

export class DamagedBackupError extends DomainError {
  /** `problem` is a whole sentence. */
  constructor(problem: Message) {
    super(({ t }) => msg`${{ problem: t(problem) }} Try another copy of it, or an earlier backup.`);
  }
}

export class NewerBackupError extends DomainError {
  constructor() {
    super(
      msg`This backup was made by a newer version of Triplicate. Update the app to restore it.`,
    );
  }
}

export class UnsafePathError extends DomainError {
  constructor(path: string) {
    super(
      msg`This zip is not safe to open: “${{ path: shorten(path, maxPathLength) }}” points outside its folder.`,
    );
  }
}

export class InsufficientSpaceError extends DomainError {
  constructor(requiredBytes: number, freeBytes: number) {
    super(locale => {
      const required = formatInteger(Math.ceil(requiredBytes / bytesPerMegabyte), locale);
      const free = formatInteger(Math.floor(freeBytes / bytesPerMegabyte), locale);
      return msg`This backup needs ${required} MB of free space, and this device has ${free} MB. Free some space and try again.`;
    });
  }
}

/** The system emptied its cache between the two phases of a restore. */
export class EvictedBackupError extends DomainError {
  constructor() {
    super(msg`This device has cleared its temporary files. Choose the backup again.`);
  }
}
