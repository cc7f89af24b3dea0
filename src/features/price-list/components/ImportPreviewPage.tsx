import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  ActionBar,
  DetailHeading,
  PushButton,
  ScreenFrame,
  ScrollBody,
  SelectBox,
} from '../../../components';
import { useLocale } from '../../../hooks';
import type { PriceTable } from '../domain/import/PriceTable';
import type { ListedPrices } from '../hooks/priceListQueries';
import { useImportPreview } from '../hooks/useImportPreview';
import { ImportColumns } from './ImportColumns';
import { FirstPrices, ImportCounts, SkippedRows } from './ImportOutcome';

interface ImportPreviewPageProps {
  tables: PriceTable[];
  prices: ListedPrices;
  onImported(): void;
  onCancel(): void;
}

export function ImportPreviewPage({
  tables,
  prices,
  onImported,
  onCancel,
}: ImportPreviewPageProps): ReactElement {
  const { t } = useLocale();
  const model = useImportPreview(tables, prices, onImported);
  const { preview } = model;
  return (
    <ScreenFrame>
      <DetailHeading title={t(msg`Import prices`)} onBack={onCancel} />
      <ScrollBody className="gap-4 p-4">
        {preview && <ImportCounts preview={preview} />}
        {tables.length > 1 && (
          <SelectBox
            label={t(msg({ message: 'Sheet', context: 'workbook' }))}
            choices={tables.map(({ sheetName }, index) => ({
              value: String(index),
              label: sheetName,
            }))}
            value={String(tables.indexOf(model.table))}
            hint={t(msg`One sheet is imported at a time.`)}
            onChange={index => model.selectTable(tables[Number(index)]!)}
          />
        )}
        {preview && preview.prices.length > 0 && (
          <FirstPrices prices={preview.prices} currency={prices.currency} />
        )}
        <ImportColumns model={model} currency={prices.currency} />
        {preview && preview.skippedRows.length > 0 && <SkippedRows rows={preview.skippedRows} />}
      </ScrollBody>
      <ActionBar>
        <PushButton
          label={t(msg`Add to price list`)}
          className="grow"
          disabled={!model.canImport}
          busy={model.isImporting}
          onPress={model.importPrices}
        />
      </ActionBar>
    </ScreenFrame>
  );
}
