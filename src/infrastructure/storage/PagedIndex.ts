import { z } from 'zod';
import { DamagedDataError } from '../../domain/errors';
import { decodeRecord, serializeRecord, type ValueFormat } from '../../domain/format/codec';
import type { RestoreOrder } from '../../domain/repositories/RecordStore';
import type { Disk, Entries } from './Disk';

const pageRows = 250;
const headFormat = { recordType: 'index', schema: z.object({ pages: z.array(z.int()) }) } as const;

export interface IndexRow {
  id: string;
  createdAt: string;
  damaged?: true;
}

type RowPredicate<Row> = (listed: Row) => boolean;

/**
 * Whether `listed` belongs before the restored `row`. A time in the future is from a wrong clock,
 * and must not keep its row above later arrivals.
 */
export const precedesRestoredRow = (
  listed: IndexRow,
  row: IndexRow,
  { now, previousId }: RestoreOrder,
): boolean =>
  listed.id === previousId || listed.createdAt <= row.createdAt || listed.createdAt > now;

interface Page<Row> {
  number: number;
  /** Oldest first. Absent until it is read. */
  rows?: Row[];
}

/**
 * A collection's rows in list order, over pages that are read when first needed, newest
 * first. Changes are made in memory, and `takeWrites` gives the keys that they touched.
 */
export class PagedIndex<Row extends IndexRow> {
  private readonly pageOf = new Map<string, Page<Row>>();
  private readonly touched = new Set<Page<Row>>();
  private headTouched = false;

  private constructor(
    private readonly disk: Disk,
    private readonly key: string,
    private readonly pageFormat: ValueFormat<Row[]>,
    private pages: Page<Row>[],
  ) {}

  /** Rejects with DamagedDataError when there is no readable list of pages, as on first launch. */
  static async open<Row extends IndexRow>(
    disk: Disk,
    key: string,
    pageFormat: ValueFormat<Row[]>,
  ): Promise<PagedIndex<Row>> {
    const head = decodeRecord((await disk.read(key)) ?? '', headFormat);
    return new PagedIndex(
      disk,
      key,
      pageFormat,
      head.pages.map(number => ({ number })),
    );
  }

  static async of<Row extends IndexRow>(
    disk: Disk,
    key: string,
    pageFormat: ValueFormat<Row[]>,
    rows: Row[],
  ): Promise<PagedIndex<Row>> {
    const index = new PagedIndex(disk, key, pageFormat, []);
    for (const row of [...rows].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))) {
      await index.insert(row);
    }
    return index;
  }

  /** Newest first, from as few pages as hold `atLeast` rows. */
  async newest(atLeast: number): Promise<Row[]> {
    const rows: Row[] = [];
    for (const page of [...this.pages].reverse()) {
      if (rows.length >= atLeast) {
        break;
      }
      rows.push(...[...(await this.rowsOf(page))].reverse());
    }
    return rows;
  }

  /** Reads one more page, and says whether there was one. */
  async readAnother(): Promise<boolean> {
    const page = this.pages.filter(({ rows }) => !rows).pop();
    if (page) {
      await this.rowsOf(page);
    }
    return page !== undefined;
  }

  async find(id: string): Promise<Row | undefined> {
    return (await this.locate(id))?.rows?.find(row => row.id === id);
  }

  /** Adds a row that is known to be new, after the newest row that `isPredecessor` accepts. */
  async insert(row: Row, isPredecessor: RowPredicate<Row> = () => true): Promise<void> {
    const { page, rowIndex } = await this.findPosition(isPredecessor);
    const rows = await this.rowsOf(page);
    const isAppended = rowIndex === rows.length;
    rows.splice(rowIndex, 0, row);
    this.pageOf.set(row.id, page);
    this.touched.add(page);
    if (rows.length > pageRows) {
      this.addPage(this.pages.indexOf(page) + 1, rows.splice(isAppended ? pageRows : pageRows / 2));
    }
  }

  /** Adds or replaces a row, and says whether that changed anything. */
  async set(row: Row, isPredecessor?: RowPredicate<Row>): Promise<boolean> {
    const old = await this.find(row.id);
    if (JSON.stringify(old) === JSON.stringify(row)) {
      return false;
    }
    const page = this.pageOf.get(row.id);
    if (page && old?.createdAt === row.createdAt) {
      page.rows = page.rows?.map(other => (other === old ? row : other));
      this.touched.add(page);
    } else {
      await this.delete(row.id);
      await this.insert(row, old ? listed => listed.createdAt <= row.createdAt : isPredecessor);
    }
    return true;
  }

  async delete(id: string): Promise<void> {
    const page = await this.locate(id);
    if (!page) {
      return;
    }
    page.rows = page.rows?.filter(row => row.id !== id);
    this.pageOf.delete(id);
    this.touched.add(page);
    if (page.rows?.length === 0) {
      this.pages = this.pages.filter(other => other !== page);
      this.headTouched = true;
    }
  }

  /** What to write for the changes so far, and the keys of pages that they emptied. */
  takeWrites(): { entries: Entries; emptied: string[] } {
    const entries: Entries = this.headTouched
      ? { [this.key]: serializeRecord({ pages: this.pages.map(page => page.number) }) }
      : {};
    const emptied: string[] = [];
    for (const page of this.touched) {
      if (page.rows?.length) {
        entries[this.keyOf(page)] = serializeRecord(page.rows);
      } else {
        emptied.push(this.keyOf(page));
      }
    }
    this.touched.clear();
    this.headTouched = false;
    return { entries, emptied: emptied.filter(key => !(key in entries)) };
  }

  private keyOf(page: Page<Row>): string {
    return `${this.key}/page/${page.number}`;
  }

  private async rowsOf(page: Page<Row>): Promise<Row[]> {
    if (!page.rows) {
      const rows = decodeRecord((await this.disk.read(this.keyOf(page))) ?? '', this.pageFormat);
      if (rows.length === 0) {
        throw new DamagedDataError('index');
      }
      rows.forEach(row => this.pageOf.set(row.id, page));
      page.rows = rows;
    }
    return page.rows;
  }

  private async locate(id: string): Promise<Page<Row> | undefined> {
    let more = true;
    while (more && !this.pageOf.has(id)) {
      more = await this.readAnother();
    }
    return this.pageOf.get(id);
  }

  private async findPosition(
    isPredecessor: RowPredicate<Row>,
  ): Promise<{ page: Page<Row>; rowIndex: number }> {
    for (const page of [...this.pages].reverse()) {
      const rowIndex = (await this.rowsOf(page)).map(isPredecessor).lastIndexOf(true) + 1;
      if (rowIndex > 0) {
        return { page, rowIndex };
      }
    }
    return { page: this.pages[0] ?? this.addPage(0, []), rowIndex: 0 };
  }

  private addPage(position: number, rows: Row[]): Page<Row> {
    const page = { number: Math.max(0, ...this.pages.map(({ number }) => number)) + 1, rows };
    this.pages.splice(position, 0, page);
    rows.forEach(row => this.pageOf.set(row.id, page));
    this.touched.add(page);
    this.headTouched = true;
    return page;
  }
}
