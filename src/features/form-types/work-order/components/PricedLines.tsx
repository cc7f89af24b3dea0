import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Cells,
  NumberField,
  RowLead,
  RowList,
  SuggestionField,
  Txt,
  useEditorScope,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import type { NumericInput } from '../../../../domain/entities/NumericInput';
import { moneyText } from '../../../../domain/services/money';
import { formatNumericInput } from '../../../../domain/services/numbers';
import { joinParts } from '../../../../domain/services/text';
import type { Suggestion } from '../../../../domain/Suggestion';
import { QuantityFields } from '../../QuantityFields';
import { lineAmountText } from '../domain/totals';
import type { LabourLine, PricedItem } from '../domain/WorkOrderData';

const missingCountLabels = { qty: 'Needs a quantity', hours: 'Needs hours' };

function PriceCells({
  name,
  title,
  countCell,
}: Pick<RowFieldsProps, 'name' | 'title'> & { countCell: 'qty' | 'hours' }): ReactElement {
  const { currency } = useEditorScope();
  const [count = null, rate = null]: NumericInput[] = useWatch({
    name: [`${name}.${countCell}`, `${name}.rate`],
  });
  const amountPlaceholder = rate && count === null ? missingCountLabels[countCell] : '–';
  return (
    <>
      <NumberField
        name={`${name}.rate`}
        kind="amount"
        currency={currency}
        label="Rate"
        spoken={`${title} rate`}
        className="grow basis-24"
      />
      <View className="w-full flex-row flex-wrap justify-between gap-x-2 rounded-lg bg-muted px-3 py-2">
        <Txt variant="label" tone="muted">
          Amount
        </Txt>
        <Txt variant="label">{lineAmountText(count, rate, currency) || amountPlaceholder}</Txt>
      </View>
    </>
  );
}

/** "$12.50 / ea", or whichever half is known. */
const formatUnitPrice = ({ rate, unit }: Suggestion['cells'], currency: string): string =>
  joinParts([typeof rate === 'number' && moneyText(rate, currency), String(unit ?? '')], ' / ');

function ItemFields({ name, title, removeButton }: RowFieldsProps): ReactElement {
  const { currency } = useEditorScope();
  return (
    <>
      <RowLead button={removeButton}>
        <SuggestionField
          category="item"
          cellNames={['unit', 'rate']}
          nextCellName="qty"
          formatDetail={cells => formatUnitPrice(cells, currency)}
          name={`${name}.desc`}
          label={title}
          spoken={`${title} description`}
          placeholder="Description"
        />
      </RowLead>
      <Cells>
        <QuantityFields name={name} title={title} />
        <PriceCells name={name} title={title} countCell="qty" />
      </Cells>
    </>
  );
}

function LabourFields({ name, title, removeButton }: RowFieldsProps): ReactElement {
  const { currency } = useEditorScope();
  return (
    <>
      <RowLead button={removeButton}>
        <SuggestionField
          category="labour"
          cellNames={['rate']}
          nextCellName="hours"
          formatDetail={cells =>
            'rate' in cells ? formatUnitPrice({ ...cells, unit: 'hr' }, currency) : ''
          }
          name={`${name}.desc`}
          label={title}
          spoken={`${title} description`}
          placeholder="Who, or what work"
        />
      </RowLead>
      <Cells>
        <NumberField
          name={`${name}.hours`}
          kind="hours"
          label="Hours"
          spoken={`${title} hours`}
          className="grow basis-24"
        />
        <PriceCells name={name} title={title} countCell="hours" />
      </Cells>
    </>
  );
}

const rateNote = (rate: NumericInput): string =>
  formatNumericInput(rate) && `at ${formatNumericInput(rate)}`;

const itemRows: RowKind<PricedItem> = {
  noun: 'Item',
  cells: ['desc', 'qty', 'unit', 'rate'],
  Fields: ItemFields,
  blank: () => ({ desc: '', qty: null, unit: '', rate: null }),
  summary: ({ desc, qty, unit, rate }) =>
    joinParts([formatNumericInput(qty), unit, desc, rateNote(rate)], ' '),
};

const labourRows: RowKind<LabourLine> = {
  noun: 'Labour',
  cells: ['desc', 'hours', 'rate'],
  Fields: LabourFields,
  blank: () => ({ desc: '', hours: null, rate: null }),
  summary: ({ desc, hours, rate }) =>
    joinParts(
      [formatNumericInput(hours) && `${formatNumericInput(hours)} h`, desc, rateNote(rate)],
      ' ',
    ),
};

export function ItemLines(): ReactElement {
  return <RowList title="Items" list={useRowList('data.items', itemRows)} />;
}

export function LabourLines(): ReactElement {
  return <RowList title="Labour" list={useRowList('data.labour', labourRows)} />;
}
