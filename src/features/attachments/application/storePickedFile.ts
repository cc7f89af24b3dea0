import type { Core } from '../../../application/Core';
import { discardFiles, keptPath } from '../../../application/keptFiles';
import type { PickedFile } from '../../../application/ports/FileChooser';
import type { FileVault } from '../../../application/ports/FileVault';
import type { AttachedFile } from '../../../domain/entities/AttachedFile';
import { limits } from '../../../domain/limits';
import { splitFileName } from '../../../domain/services/attachments';
import type { RejectedFile } from '../domain/attachmentText';

type RejectionReason = RejectedFile['reason'];

function checkSize(bytes: number | null): RejectionReason | undefined {
  if (bytes === 0) {
    return 'empty';
  }
  return (bytes ?? 0) > limits.attachmentBytes ? 'tooLarge' : undefined;
}

async function checkDuplicate(
  files: FileVault,
  file: AttachedFile,
  attachedFiles: AttachedFile[],
): Promise<RejectionReason | undefined> {
  const candidates = attachedFiles.filter(
    ({ name, bytes }) => name === file.name && bytes === file.bytes,
  );
  for (const { path } of candidates) {
    if (
      (await files.exists(path)) &&
      (await files.hashFile(path)) === (await files.hashFile(file.path))
    ) {
      return 'duplicate';
    }
  }
  return undefined;
}

/**
 * Checks `picked` and moves it to permanent storage. The copy is made under a temporary name, so a
 * permanent file is always complete.
 */
export async function storePickedFile(
  deps: Pick<Core, 'files' | 'newId'>,
  picked: PickedFile & Pick<AttachedFile, 'mimeType'>,
  attachedFiles: AttachedFile[],
): Promise<AttachedFile | RejectedFile> {
  const { files } = deps;
  const { name, mimeType } = picked;
  const reasonBeforeCopy =
    attachedFiles.length >= limits.attachments ? 'limitReached' : checkSize(picked.bytes);
  if (reasonBeforeCopy) {
    return { name, reason: reasonBeforeCopy };
  }
  const importedPath = await picked.importFile().catch(() => undefined);
  if (!importedPath) {
    return {
      name,
      reason: (await files.freeBytes()) < (picked.bytes ?? 0) ? 'noSpace' : 'unreadable',
    };
  }
  try {
    // The size that the provider reported may be missing or wrong.
    const file = { path: importedPath, name, mimeType, bytes: await files.sizeOf(importedPath) };
    const reason = checkSize(file.bytes) ?? (await checkDuplicate(files, file, attachedFiles));
    if (reason) {
      return { name, reason };
    }
    const path = keptPath(
      deps,
      'attachments',
      splitFileName(name).extension.slice(1).toLowerCase() || 'bin',
    );
    await files.move(importedPath, path);
    return { ...file, path };
  } finally {
    await discardFiles(files, [importedPath]);
  }
}
