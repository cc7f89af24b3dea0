import type { FileVault } from '../../../application/ports/FileVault';
import { writeRecordFile } from '../../../application/recordFiles';
import type { BackupManifest } from '../domain/backupFormat';
import { assertFreeSpace, sumSizes } from './assertFreeSpace';
import type { ProgressListener } from './progress';

/** Fills a staging directory with records and their files, and keeps the checksum of each. */
export class BackupWriter {
  readonly checksums: BackupManifest['checksums'] = {};
  private readonly referencedPaths = new Set<string>();

  constructor(
    private readonly files: FileVault,
    private readonly directory: string,
  ) {}

  /** `filePaths` are the files that `value` refers to. */
  async writeRecord(path: string, value: unknown, filePaths: string[] = []): Promise<void> {
    await writeRecordFile(this.files, `${this.directory}/${path}`, value);
    await this.addChecksum(path);
    filePaths.forEach(filePath => this.referencedPaths.add(filePath));
  }

  /** Copies the files of every record written so far. */
  async copyFiles(
    onProgress: ProgressListener,
  ): Promise<Pick<BackupManifest, 'files' | 'missingFiles'>> {
    const { files, directory } = this;
    const sizes: BackupManifest['files'] = {};
    const missingFiles: string[] = [];
    for (const path of this.referencedPaths) {
      if (await files.exists(path)) {
        sizes[path] = await files.sizeOf(path);
      } else {
        missingFiles.push(path);
      }
    }
    const recordBytes = sumSizes((await files.list(directory)).map(({ bytes }) => bytes));
    // Each source file is written twice: to the staging directory and to the zip.
    await assertFreeSpace(files, 2 * sumSizes(Object.values(sizes)) + recordBytes);
    const paths = Object.keys(sizes);
    for (const [index, path] of paths.entries()) {
      await files.copy(path, `${directory}/${path}`);
      await this.addChecksum(path);
      onProgress((index + 1) / paths.length);
    }
    return { files: sizes, missingFiles };
  }

  private async addChecksum(path: string): Promise<void> {
    this.checksums[path] = await this.files.hashFile(`${this.directory}/${path}`);
  }
}
