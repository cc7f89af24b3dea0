import type { Locale } from '../domain/locale';
import { encodeCsv, type CsvCell } from '../domain/services/csv';
import { safeFileName } from '../domain/services/numbering';
import type { Core } from './Core';
import { temporaryPath } from './keptFiles';
import { createServiceToken } from './ServiceToken';

/** Writes a table as a CSV file for Excel, and opens the share sheet with it. */
export class ShareCsvUseCase {
  constructor(private readonly deps: Pick<Core, 'files' | 'shareSheet' | 'newId'>) {}

  /** `baseName` has no extension, and may hold any character. `rows` starts with the headings. */
  async execute(baseName: string, rows: CsvCell[][], { region }: Locale): Promise<void> {
    const path = temporaryPath(this.deps, 'csv');
    await this.deps.files.writeText(path, encodeCsv(rows, region.decimalSeparator));
    await this.deps.shareSheet.share({
      path,
      name: safeFileName(baseName, 'csv'),
      mimeType: 'text/csv',
    });
  }
}

export const shareCsvToken = createServiceToken('shareCsv', core => new ShareCsvUseCase(core));
