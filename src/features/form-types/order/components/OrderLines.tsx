import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  Cells,
  RowLead,
  RowList,
  SuggestionField,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { itemRowMessages } from '../../itemRowMessages';
import { QuantityFields } from '../../QuantityFields';
import type { OrderLine } from '../domain/OrderData';

function OrderLineFields({ name, title, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <RowLead button={removeButton}>
        <SuggestionField
          category="item"
          cellNames={['unit']}
          nextCellName="qty"
          name={`${name}.desc`}
          label={title}
          spoken={t(msg`Item ${rowNumber} description`)}
          placeholder={t(msg`Description`)}
        />
      </RowLead>
      <Cells>
        <QuantityFields name={name} rowNumber={rowNumber} />
      </Cells>
    </>
  );
}

const orderLineKind: RowKind<OrderLine> = {
  messages: itemRowMessages,
  cells: ['desc', 'qty', 'unit'],
  Fields: OrderLineFields,
  blank: () => ({ qty: null, unit: '', desc: '' }),
  summary: ({ qty, unit, desc }, { locale, resolveText }) =>
    joinParts([formatNumericInput(qty, locale), resolveText(unit), desc], ' '),
};

export function OrderLines(): ReactElement {
  const { t } = useLocale();
  return <RowList title={t(msg`Items`)} list={useRowList('data.lines', orderLineKind)} />;
}
