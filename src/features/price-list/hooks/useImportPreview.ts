import { msg } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import { useAttempt } from '../../../components';
import type { Message } from '../../../domain/locale';
import { useLocale, useService } from '../../../hooks';
import { importPricesToken } from '../application/ImportPricesUseCase';
import { guessColumns, guessTableIndex } from '../domain/import/guessColumns';
import { previewImport, type ImportPreview } from '../domain/import/previewImport';
import type { PriceTable } from '../domain/import/PriceTable';
import type { ImportOptions } from '../domain/import/readPriceRows';
import type { ListedPrices } from './priceListQueries';

export interface ImportPreviewModel {
  table: PriceTable;
  options: ImportOptions;
  priceQuestion: Message;
  preview: ImportPreview | undefined;
  canImport: boolean;
  isImporting: boolean;
  selectTable(table: PriceTable): void;
  setOptions(options: ImportOptions): void;
  importPrices(): void;
}

/** Lets the button show its spinner before a long import occupies the JavaScript thread. */
const waitForNextFrame = (): Promise<unknown> =>
  new Promise(resolve => requestAnimationFrame(resolve));

export function useImportPreview(
  tables: PriceTable[],
  { entries, currency }: ListedPrices,
  onImported: () => void,
): ImportPreviewModel {
  const { t } = useLocale();
  const { attempt, busy } = useAttempt();
  const importPrices = useService(importPricesToken);
  const [table, setTable] = useState(() => tables[guessTableIndex(tables)]!);
  const [editedOptions, setOptions] = useState<ImportOptions>();

  const guess = useMemo(() => guessColumns(table), [table]);
  const options: ImportOptions = editedOptions ?? guess;
  const preview = useMemo(
    () => previewImport(table, options, entries, currency),
    [table, options, entries, currency],
  );

  return {
    table,
    options,
    priceQuestion: guess.priceQuestion,
    preview,
    canImport: preview !== undefined && preview.prices.length > 0 && !preview.exceedsLimit,
    isImporting: busy,
    setOptions,
    selectTable: selected => {
      setTable(selected);
      setOptions(undefined);
    },
    importPrices: () =>
      attempt(t(msg`Could not save`), async () => {
        await waitForNextFrame();
        await importPrices.importRows(preview?.rows ?? []);
        onImported();
      }),
  };
}
