import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { SelectBox, TitledGroup, Txt, useChoices, type Choice } from '../../../components';
import { formatMoney } from '../../../domain/locale';
import { shorten } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import type { ColumnRole } from '../domain/import/headings';
import { assignColumn } from '../domain/import/previewImport';
import { parsePriceCell, type DecimalMark } from '../domain/import/priceCells';
import type { ImportPreviewModel } from '../hooks/useImportPreview';

const noColumn = 'none';
const decimalMarks: DecimalMark[] = ['.', ','];
const kindLabels = {
  mixed: msg`Items, and labour if hourly`,
  item: msg`Items only`,
  labour: msg`Labour only`,
};

interface ColumnSelectProps {
  model: ImportPreviewModel;
  columnRole: ColumnRole;
  label: string;
  /** Shown until a column is chosen. A role without one is optional. */
  question?: string;
}

function ColumnSelect({ model, columnRole, label, question }: ColumnSelectProps): ReactElement {
  const { t } = useLocale();
  const columnIndex = model.options.mapping[columnRole];
  const choices: Choice[] = model.table.columns.map(({ index, heading, example }) => ({
    value: String(index),
    label: shorten(heading, 60) || t(msg`Column ${{ columnNumber: index + 1 }}`),
    detail: shorten(example, 60),
  }));
  return (
    <SelectBox
      label={label}
      choices={
        question ? choices : [{ value: noColumn, label: t(msg`Not in this file`) }, ...choices]
      }
      value={String(columnIndex ?? noColumn)}
      error={columnIndex === undefined ? question : undefined}
      onChange={value =>
        model.setOptions(
          assignColumn(model.options, columnRole, value === noColumn ? undefined : Number(value)),
        )
      }
    />
  );
}

/** The guessed columns, to correct, and a question for each thing that could not be guessed. */
export function ImportColumns({
  model,
  currency,
}: {
  model: ImportPreviewModel;
  currency: string;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const kindChoices = useChoices(kindLabels);
  const { options, setOptions } = model;
  const { headerRow } = model.table;
  const ambiguousPrice = model.preview?.ambiguousPrice;
  return (
    <TitledGroup title={t(msg`Columns`)}>
      <Txt variant="small" tone="muted">
        {headerRow
          ? t(
              msg`Prices are read from under the headings in row ${{ rowNumber: headerRow.rowNumber }}.`,
            )
          : t(msg`No headings were found, so every row is read.`)}
      </Txt>
      <ColumnSelect
        model={model}
        columnRole="description"
        label={t(msg`Description column`)}
        question={t(msg`Choose the column that names each item.`)}
      />
      <ColumnSelect
        model={model}
        columnRole="price"
        label={t(msg`Price column`)}
        question={t(model.priceQuestion)}
      />
      {ambiguousPrice && (
        <SelectBox
          label={t(msg`Price in row ${{ rowNumber: ambiguousPrice.rowNumber }}`)}
          choices={decimalMarks.map(mark => ({
            value: mark,
            label: formatMoney(
              Number(parsePriceCell(ambiguousPrice.text, mark, currency)),
              currency,
              locale,
            ),
          }))}
          value={options.decimalMark ?? null}
          error={
            options.decimalMark
              ? undefined
              : t(
                  msg`“${{ price: ambiguousPrice.text }}” could have a decimal mark or a thousands separator. Your choice applies to every price like it.`,
                )
          }
          onChange={decimalMark => setOptions({ ...options, decimalMark })}
        />
      )}
      <ColumnSelect model={model} columnRole="unit" label={t(msg`Unit column`)} />
      <ColumnSelect model={model} columnRole="code" label={t(msg`Code column`)} />
      <SelectBox
        label={t(msg`Add as`)}
        choices={kindChoices}
        value={options.kind ?? 'mixed'}
        onChange={kind => setOptions({ ...options, kind: kind === 'mixed' ? undefined : kind })}
      />
    </TitledGroup>
  );
}
