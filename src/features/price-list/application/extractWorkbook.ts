import type { Core } from '../../../application/Core';
import { discardFiles, temporaryPath } from '../../../application/keptFiles';
import { DomainError } from '../../../domain/errors';
import type { WorkbookXml } from '../domain/import/readXlsxSheets';
import { fileProblemMessages } from '../domain/import/Sheet';
import { priceLimits } from '../domain/PriceList';

/** XML takes about four times the bytes of the same cells as CSV. */
const maxXmlBytes = 4 * priceLimits.fileBytes;

const xmlPathPattern = /^xl(\/[\w-]+)+(\.xml|\.rels)+$/;

function assertXmlSize(byteCounts: number[]): void {
  if (byteCounts.reduce((total, byteCount) => total + byteCount, 0) > maxXmlBytes) {
    throw new DomainError(fileProblemMessages.expandsTooFar);
  }
}

/** Unzips in native code, since inflating in JavaScript would block the screen. */
export async function extractWorkbook(
  deps: Pick<Core, 'archiver' | 'files' | 'newId'>,
  zipPath: string,
): Promise<WorkbookXml> {
  const { archiver, files } = deps;
  const directory = temporaryPath(deps, 'workbook');
  try {
    const entries = (await archiver.listEntries(zipPath)).filter(({ path }) =>
      xmlPathPattern.test(path),
    );
    if (entries.length === 0) {
      throw new DomainError(fileProblemMessages.notWorkbook);
    }
    assertXmlSize(entries.map(({ size }) => size));
    const paths = [...new Set(entries.map(({ path }) => path))];
    await archiver.unpack(zipPath, directory, () => undefined, paths);
    // A zip can declare smaller sizes than it has.
    assertXmlSize((await files.list(directory)).map(({ bytes }) => bytes));
    const workbook: WorkbookXml = {};
    for (const path of paths) {
      workbook[path] = await files.readText(`${directory}/${path}`);
    }
    return workbook;
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError(fileProblemMessages.notWorkbook);
  } finally {
    await discardFiles(files, [directory]);
  }
}
