import { msg } from '@lingui/core/macro';
import type { AttachedFile } from '../domain/entities/AttachedFile';
import { DomainError } from '../domain/errors';
import type { FileVault } from './ports/FileVault';

/** Rejects with a DomainError that names the first missing file. */
export async function assertAttachmentsExist(
  files: FileVault,
  attachments: AttachedFile[],
): Promise<void> {
  for (const { path, name } of attachments) {
    if (!(await files.exists(path))) {
      throw new DomainError(
        msg`${name} is missing from this device. Restore a backup to bring it back.`,
      );
    }
  }
}
