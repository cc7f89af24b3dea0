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
import { formatNumericInput } from '../../../../domain/services/numbers';
import { joinParts } from '../../../../domain/services/text';
import { QuantityFields } from '../../QuantityFields';
import type { OrderLine } from '../domain/OrderData';

function OrderLineFields({ name, title, removeButton }: RowFieldsProps): ReactElement {
  return (
    <>
      <RowLead button={removeButton}>
        <SuggestionField
          category="item"
          cellNames={['unit']}
          nextCellName="qty"
          name={`${name}.desc`}
          label={title}
          spoken={`${title} description`}
          placeholder="Description"
        />
      </RowLead>
      <Cells>
        <QuantityFields name={name} title={title} />
      </Cells>
    </>
  );
}

const orderLineKind: RowKind<OrderLine> = {
  noun: 'Item',
  cells: ['desc', 'qty', 'unit'],
  Fields: OrderLineFields,
  blank: () => ({ qty: null, unit: '', desc: '' }),
  summary: ({ qty, unit, desc }) => joinParts([formatNumericInput(qty), unit, desc], ' '),
};

export function OrderLines(): ReactElement {
  return <RowList title="Items" list={useRowList('data.lines', orderLineKind)} />;
}
