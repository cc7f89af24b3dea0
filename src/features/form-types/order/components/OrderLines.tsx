import type { ReactElement } from 'react';
import {
  Cells,
  NumberField,
  PickField,
  RowLead,
  RowList,
  SuggestionField,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import { figureText } from '../../../../domain/services/numbers';
import { joinParts } from '../../../../domain/services/text';
import { itemUnits } from '../../units';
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
        <NumberField
          name={`${name}.qty`}
          kind="quantity"
          label="Quantity"
          spoken={`${title} quantity`}
          className="grow basis-20"
        />
        <PickField
          name={`${name}.unit`}
          options={itemUnits}
          label="Unit"
          spoken={`${title} unit`}
          className="grow basis-32"
        />
      </Cells>
    </>
  );
}

const orderLineKind: RowKind<OrderLine> = {
  noun: 'Item',
  cells: ['desc', 'qty', 'unit'],
  Fields: OrderLineFields,
  blank: () => ({ qty: null, unit: '', desc: '' }),
  summary: ({ qty, unit, desc }) => joinParts([figureText(qty), unit, desc], ' '),
};

export function OrderLines(): ReactElement {
  return <RowList title="Items" list={useRowList('data.lines', orderLineKind)} />;
}
