import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  NumberField,
  PickField,
  useDerivedFieldValue,
  useFontScale,
  type RowFieldsProps,
} from '../../components';
import { isInvalidInput, type NumericInput } from '../../domain/entities/NumericInput';
import { formatNumericInput } from '../../domain/services/formatNumericInput';
import { useLocale } from '../../hooks';
import { unitVocabulary } from './units';

/** The most characters that a quantity shows while three cells share a line at 360 pt. */
const maxNarrowLength = 4;

/** An item's quantity and unit. Render it inside `Cells`. */
export function QuantityFields({
  name,
  rowNumber,
}: Pick<RowFieldsProps, 'name' | 'rowNumber'>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const fontScale = useFontScale();
  const isNarrow = useDerivedFieldValue(
    [`${name}.qty`],
    (quantity: NumericInput = null) =>
      fontScale <= 1 &&
      !isInvalidInput(quantity) &&
      formatNumericInput(quantity, locale).length <= maxNarrowLength,
  );
  return (
    <>
      <NumberField
        name={`${name}.qty`}
        kind="quantity"
        label={t(msg`Quantity`)}
        spoken={t(msg`Item ${rowNumber} quantity`)}
        className={`grow ${isNarrow ? 'basis-16' : 'basis-24'}`}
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
