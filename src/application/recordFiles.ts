import { DamagedDataError } from '../domain/errors';
import {
  decodeRecord,
  defaultMaxBytes,
  serializeRecord,
  type ValueFormat,
} from '../domain/format/codec';
import type { VersionSnapshot } from '../domain/services/formVersions';
import type { Core } from './Core';
import { temporaryPath } from './keptFiles';
import type { FileVault } from './ports/FileVault';

/** The device decodes invalid UTF-8 to this character, so a valid file holds it only escaped. */
const replacementCharacter = '\uFFFD';

export function writeRecordFile(files: FileVault, path: string, value: unknown): Promise<void> {
  // eslint-disable-next-line lingui/no-unlocalized-strings -- A JSON escape sequence.
  const text = serializeRecord(value, 2).replaceAll(replacementCharacter, '\\ufffd');
  return files.writeText(path, `${text}\n`);
}

/** Rejects with DamagedDataError or NewerDataError. An oversized file is never read. */
export async function readRecordFile<Value>(
  files: FileVault,
  path: string,
  format: ValueFormat<Value>,
): Promise<Value> {
  if ((await files.sizeOf(path)) > (format.maxBytes ?? defaultMaxBytes)) {
    throw new DamagedDataError(format.recordType);
  }
  const text = await files.readText(path);
  if (text.includes(replacementCharacter)) {
    throw new DamagedDataError(format.recordType);
  }
  // `trimStart` removes the byte order mark that Windows editors add and `JSON.parse` rejects.
  return decodeRecord(text.trimStart(), format);
}

/** Writes, then renames, so that a partial file never exists under the version's name. */
export async function writeVersionFile(
  deps: Pick<Core, 'files' | 'newId'>,
  { entry, record }: VersionSnapshot,
): Promise<void> {
  if (!(await deps.files.exists(entry.recordUri))) {
    const stagedPath = temporaryPath(deps, 'json');
    await writeRecordFile(deps.files, stagedPath, record);
    await deps.files.move(stagedPath, entry.recordUri);
  }
}
