import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Core } from '../../../application/Core';
import { hasZipSignature } from '../../../application/hasZipSignature';
import { discardFiles } from '../../../application/keptFiles';
import type { PickedFile } from '../../../application/ports/FileChooser';
import { createServiceToken } from '../../../application/ServiceToken';
import { DomainError } from '../../../domain/errors';
import { decodeUtf8 } from '../domain/import/decodeUtf8';
import { planPriceImport } from '../domain/import/planPriceImport';
import { buildPriceTables, type PriceTable } from '../domain/import/PriceTable';
import { readCsvSheet } from '../domain/import/readCsvSheet';
import type { ImportedRow } from '../domain/import/readPriceRows';
import { readXlsxSheets } from '../domain/import/readXlsxSheets';
import { fileProblemMessages, type Sheet } from '../domain/import/Sheet';
import { applyPriceEdits, entryLimitMessage, priceLimits } from '../domain/PriceList';
import { extractWorkbook } from './extractWorkbook';
import { priceListStoreToken, type PriceListStore } from './PriceListStore';

function assertFileSize(byteCount: number): void {
  if (byteCount === 0) {
    throw new DomainError(fileProblemMessages.empty);
  }
  if (byteCount > priceLimits.fileBytes) {
    throw new DomainError(fileProblemMessages.tooLarge);
  }
}

export class ImportPricesUseCase {
  constructor(
    private readonly deps: Pick<Core, 'archiver' | 'fileChooser' | 'files' | 'newId'>,
    private readonly store: Pick<PriceListStore, 'updateList'>,
  ) {}

  /** Opens the file picker, and stores nothing. Resolves `null` on cancel. */
  async pickTables(): Promise<PriceTable[] | null> {
    const [file] = await this.deps.fileChooser.pickFiles({ allowMultiple: false });
    return file ? buildPriceTables(await this.readPickedFile(file)) : null;
  }

  /** Stores all of `rows`, or none. */
  importRows(rows: ImportedRow[]): Promise<void> {
    return this.store.updateList((list, changeVersion) => {
      const { prices, exceedsLimit } = planPriceImport(list.entries, rows);
      if (exceedsLimit) {
        throw new DomainError(entryLimitMessage);
      }
      return applyPriceEdits(
        list,
        prices.filter(({ outcome }) => outcome !== 'unchanged'),
        changeVersion,
      );
    });
  }

  private async readPickedFile(file: PickedFile): Promise<Sheet[]> {
    const { files } = this.deps;
    let path: string | undefined;
    try {
      if (file.bytes !== null) {
        assertFileSize(file.bytes);
      }
      path = await file.importFile();
      assertFileSize(await files.sizeOf(path));
      return (await hasZipSignature(files, path))
        ? await readXlsxSheets(await extractWorkbook(this.deps, path))
        : [readCsvSheet(decodeUtf8(fromBase64(await files.readBase64(path))))];
    } finally {
      await (path ? discardFiles(files, [path]) : file.discard());
    }
  }
}

export const importPricesToken = createServiceToken(
  'importPrices',
  (core, resolve) => new ImportPricesUseCase(core, resolve(priceListStoreToken)),
);
