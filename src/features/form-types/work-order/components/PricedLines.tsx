import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Cells,
  NumberField,
  RowLead,
  RowList,
  SuggestionField,
  Txt,
  useEditorScope,
  useFieldValue,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import { isBuiltInText } from '../../../../domain/entities/FormText';
import type { NumericInput } from '../../../../domain/entities/NumericInput';
import { formatMoney, type Locale } from '../../../../domain/locale';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { joinParts } from '../../../../domain/services/text';
import type { Suggestion } from '../../../../domain/Suggestion';
import { useLocale } from '../../../../hooks';
import { itemRowMessages } from '../../itemRowMessages';
import { QuantityFields } from '../../QuantityFields';
import { unitVocabulary } from '../../units';
import { formatLineAmount } from '../domain/totalLines';
import type { LabourLine, PricedItem } from '../domain/WorkOrderData';
import { useRowLabel } from '../hooks/useRowLabel';
import { NoTaxTick } from './NoTaxTick';

const missingCountLabels = { qty: msg`Needs a quantity`, hours: msg`Needs hours` };

interface PriceCellsProps {
  name: string;
  /** The rate field's accessible name. */
  rateLabel: string;
  countCell: 'qty' | 'hours';
}

function PriceCells({ name, rateLabel, countCell }: PriceCellsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { currency } = useEditorScope();
  const count = useFieldValue<NumericInput>(`${name}.${countCell}`) ?? null;
  const rate = useFieldValue<NumericInput>(`${name}.rate`) ?? null;
  const amountPlaceholder = rate && count === null ? t(missingCountLabels[countCell]) : '–';
  return (
    <>
      <NumberField
        name={`${name}.rate`}
        kind="amount"
        currency={currency}
        label={t(msg`Rate`)}
        spoken={rateLabel}
        className="grow basis-[92px]"
      />
      <View className="w-full flex-row flex-wrap justify-between gap-x-2 rounded-lg bg-muted px-3 py-2">
        <Txt variant="label" tone="muted">
          {t(msg`Amount`)}
        </Txt>
        <Txt variant="label">
          {formatLineAmount(count, rate, currency, locale) || amountPlaceholder}
        </Txt>
      </View>
    </>
  );
}

/** "$12.50 / ea", or whichever half is known. */
const formatUnitPrice = (rate: unknown, unit: string, currency: string, locale: Locale): string =>
  joinParts([typeof rate === 'number' && formatMoney(rate, currency, locale), unit], ' / ');

function ItemFields({ name, title, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { currency, resolveText } = useEditorScope();
  const formatDetail = ({ rate, unit }: Suggestion['cells']): string =>
    formatUnitPrice(
      rate,
      isBuiltInText(unit) ? resolveText(unit) : String(unit ?? ''),
      currency,
      locale,
    );
  return (
    <>
      <RowLead button={removeButton}>
        <SuggestionField
          category="item"
          cellNames={['unit', 'rate']}
          nextCellName="qty"
          formatDetail={formatDetail}
          name={`${name}.desc`}
          label={useRowLabel(name, title)}
          spoken={t(msg`Item ${rowNumber} description`)}
          placeholder={t(msg`Description`)}
        />
      </RowLead>
      <Cells>
        <QuantityFields name={name} rowNumber={rowNumber} />
        <PriceCells name={name} rateLabel={t(msg`Item ${rowNumber} rate`)} countCell="qty" />
      </Cells>
      <NoTaxTick name={name} title={title} />
    </>
  );
}

function LabourFields({ name, title, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { currency, resolveText } = useEditorScope();
  const hourUnit = resolveText(unitVocabulary.entries.hour);
  return (
    <>
      <RowLead button={removeButton}>
        <SuggestionField
          category="labour"
          cellNames={['rate']}
          nextCellName="hours"
          formatDetail={cells =>
            'rate' in cells ? formatUnitPrice(cells.rate, hourUnit, currency, locale) : ''
          }
          name={`${name}.desc`}
          label={useRowLabel(name, title)}
          spoken={t(msg`Labour ${rowNumber} description`)}
          placeholder={t(msg`Who, or what work`)}
        />
      </RowLead>
      <Cells>
        <NumberField
          name={`${name}.hours`}
          kind="hours"
          label={t(msg`Hours`)}
          spoken={t(msg`Labour ${rowNumber} hours`)}
          className="grow basis-24"
        />
        <PriceCells name={name} rateLabel={t(msg`Labour ${rowNumber} rate`)} countCell="hours" />
      </Cells>
      <NoTaxTick name={name} title={title} />
    </>
  );
}

function formatRateNote(input: NumericInput, locale: Locale): string {
  const rate = formatNumericInput(input, locale);
  return rate && locale.t(msg`at ${rate}`);
}

function formatHours(input: NumericInput, locale: Locale): string {
  const hours = formatNumericInput(input, locale);
  return hours && locale.t(msg`${hours} h`);
}

const itemRows: RowKind<PricedItem> = {
  messages: itemRowMessages,
  cells: ['desc', 'qty', 'unit', 'rate'],
  Fields: ItemFields,
  blank: () => ({ desc: '', qty: null, unit: '', rate: null }),
  summary: ({ desc, qty, unit, rate }, { locale, resolveText }) =>
    joinParts(
      [formatNumericInput(qty, locale), resolveText(unit), desc, formatRateNote(rate, locale)],
      ' ',
    ),
};

const labourRows: RowKind<LabourLine> = {
  messages: {
    addLabel: msg`Add labour`,
    getTitle: rowNumber => msg`Labour ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove labour ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove labour ${rowNumber}?`,
  },
  cells: ['desc', 'hours', 'rate'],
  Fields: LabourFields,
  blank: () => ({ desc: '', hours: null, rate: null }),
  summary: ({ desc, hours, rate }, { locale }) =>
    joinParts([formatHours(hours, locale), desc, formatRateNote(rate, locale)], ' '),
};

export function ItemLines(): ReactElement {
  const { t } = useLocale();
  return <RowList title={t(msg`Items`)} list={useRowList('data.items', itemRows)} />;
}

export function LabourLines(): ReactElement {
  const { t } = useLocale();
  return <RowList title={t(msg`Labour`)} list={useRowList('data.labour', labourRows)} />;
}
