import type { ReactElement } from 'react';
import { NumberField, PickField, type RowFieldsProps } from '../../components';
import { itemUnits } from './units';

/** An item's quantity and unit. Render it inside `Cells`. */
export function QuantityFields({
  name,
  title,
}: Pick<RowFieldsProps, 'name' | 'title'>): ReactElement {
  return (
    <>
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
    </>
  );
}
