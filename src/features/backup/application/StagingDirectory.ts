import type { Core } from '../../../application/Core';
import type { VaultEntry } from '../../../application/ports/FileVault';
import { readRecordFile } from '../../../application/recordFiles';
import { NewerDataError } from '../../../domain/errors';
import type { ValueFormat } from '../../../domain/format/codec';
import { normalizeEntryPath } from '../domain/archiveLayout';
import { NewerBackupError } from '../domain/backupErrors';

type StagingDeps = Pick<Core, 'files' | 'newId'>;

/** An extracted backup, addressed by paths relative to its manifest. */
export class StagingDirectory {
  private constructor(
    private readonly deps: StagingDeps,
    readonly path: string,
    readonly entries: Map<string, VaultEntry>,
  ) {}

  /** `root` is the manifest's directory inside `path`. */
  static async open(deps: StagingDeps, path: string, root: string): Promise<StagingDirectory> {
    // iOS lists an accented name decomposed, however the zip spelled it.
    const normalize = (entryPath: string): string => normalizeEntryPath(entryPath).normalize();
    const prefix = `${normalize(`${path}/${root}`)}/`;
    const entries = new Map<string, VaultEntry>();
    for (const entry of await deps.files.list(path)) {
      const normalizedPath = normalize(entry.path);
      if (normalizedPath.startsWith(prefix)) {
        entries.set(normalizedPath.slice(prefix.length), entry);
      }
    }
    return new StagingDirectory(deps, path, entries);
  }

  /** Resolves `null` if the entry is missing, oversized or invalid. */
  async readRecord<Value>(path: string, format: ValueFormat<Value>): Promise<Value | null> {
    const entry = this.entries.get(path);
    return entry
      ? readRecordFile(this.deps.files, entry.path, format).catch(error =>
          error instanceof NewerDataError ? Promise.reject(new NewerBackupError()) : null,
        )
      : null;
  }

  async hashEntry(path: string): Promise<string | undefined> {
    const entry = this.entries.get(path);
    return entry && this.deps.files.hashFile(entry.path);
  }

  /** Undoes the byte order mark and the CRLF line ends that a Windows editor adds to a JSON entry. */
  async normalizeText(path: string): Promise<void> {
    const { files, newId } = this.deps;
    const entry = this.entries.get(path);
    const text = entry && (await files.readText(entry.path).catch(() => undefined));
    if (text) {
      const normalizedPath = `${this.path}/${newId()}.json`;
      await files.writeText(normalizedPath, text.trimStart().replaceAll('\r\n', '\n'));
      this.entries.set(path, { path: normalizedPath, bytes: await files.sizeOf(normalizedPath) });
    }
  }
}
