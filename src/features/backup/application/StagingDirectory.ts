import type { FileVault, VaultEntry } from '../../../application/ports/FileVault';
import { readRecordFile } from '../../../application/recordFiles';
import { DamagedDataError, NewerDataError } from '../../../domain/errors';
import type { ValueFormat } from '../../../domain/format/codec';
import { normalizeEntryPath } from '../domain/archiveLayout';
import { DamagedEntryError, InvalidEntryError, NewerBackupError } from '../domain/backupErrors';

/** An extracted backup, addressed by paths relative to its manifest. */
export class StagingDirectory {
  private constructor(
    private readonly files: FileVault,
    readonly path: string,
    private readonly entries: Map<string, VaultEntry>,
  ) {}

  /** `root` is the manifest's directory inside `path`. */
  static async open(files: FileVault, path: string, root: string): Promise<StagingDirectory> {
    const prefix = `${normalizeEntryPath(`${path}/${root}`)}/`;
    const entries = new Map<string, VaultEntry>();
    for (const entry of await files.list(path)) {
      const normalizedPath = normalizeEntryPath(entry.path);
      if (normalizedPath.startsWith(prefix)) {
        entries.set(normalizedPath.slice(prefix.length), entry);
      }
    }
    return new StagingDirectory(files, path, entries);
  }

  getEntry(path: string): VaultEntry {
    const entry = this.entries.get(path);
    if (!entry) {
      throw new DamagedEntryError(path, 'missing');
    }
    return entry;
  }

  async readRecord<Value>(path: string, format: ValueFormat<Value>): Promise<Value> {
    return readRecordFile(this.files, this.getEntry(path).path, format).catch(error => {
      if (error instanceof NewerDataError) {
        throw new NewerBackupError();
      }
      const field = error instanceof DamagedDataError && error.invalidField;
      throw field ? new InvalidEntryError(path, field) : new DamagedEntryError(path, 'unreadable');
    });
  }
}
