import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { NumberField, PickField, type RowFieldsProps } from '../../components';
import { useLocale } from '../../hooks';
import { unitVocabulary } from './units';

/** An item's quantity and unit. Render it inside `Cells`. */
export function QuantityFields({
  name,
  rowNumber,
}: Pick<RowFieldsProps, 'name' | 'rowNumber'>): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <NumberField
        name={`${name}.qty`}
        kind="quantity"
        label={t(msg`Quantity`)}
        spoken={t(msg`Item ${rowNumber} quantity`)}
        className="grow basis-16"
      />
      <PickField
        name={`${name}.unit`}
        options={unitVocabulary.options}
        label={t(msg`Unit`)}
        spoken={t(msg`Item ${rowNumber} unit`)}
        className="grow basis-[120px]"
      />
    </>
  );
}
