import { z } from 'zod';
import { readJsonFile } from '../../../application/jsonFiles';
import type { FileVault, VaultEntry } from '../../../application/ports/FileVault';
import { formatVersion } from '../../../domain/formatVersion';
import { normalizeEntryPath } from '../domain/archiveLayout';
import { DamagedEntryError, NewerBackupError } from '../domain/backupErrors';

const newerFormatSchema = z.object({ version: z.number().gt(formatVersion) });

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
      throw new DamagedEntryError(path, 'is missing');
    }
    return entry;
  }

  async readJson<Value>(path: string, schema: z.ZodType<Value>): Promise<Value> {
    const json = await readJsonFile(this.files, this.getEntry(path).path).catch(() => {
      throw new DamagedEntryError(path, 'cannot be read as UTF-8 JSON');
    });
    if (newerFormatSchema.safeParse(json).success) {
      throw new NewerBackupError();
    }
    const result = schema.safeParse(json);
    if (!result.success) {
      const field = result.error.issues[0]?.path.join('.');
      throw new DamagedEntryError(path, field ? `has no valid “${field}”` : 'is not a record');
    }
    return result.data;
  }
}
