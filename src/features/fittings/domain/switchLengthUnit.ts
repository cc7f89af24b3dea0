import { isInvalidInput, type NumericInput } from '../../../domain/entities/NumericInput';
import type { Locale } from '../../../domain/locale';
import { formatNumericInput } from '../../../domain/services/formatNumericInput';
import { toInches, toMillimetres, type LengthUnit } from '../../../domain/services/lengthUnits';
import { parseNumber } from '../../../domain/services/numbers';
import { inchKeys, type DimensionKey, type Fitting } from './Fitting';
import { listDimensionFields } from './fittingFields';

const mapLengths = (
  fitting: Fitting,
  convertInput: (input: NumericInput, key: DimensionKey) => NumericInput,
): Fitting => ({
  ...fitting,
  ...Object.fromEntries(inchKeys.map(key => [key, convertInput(fitting[key], key)])),
});

/** The same part, for an order in `unit`. A metric size keeps only the decimals that inches need. */
export const convertSizes = (fitting: Fitting, unit: LengthUnit): Fitting =>
  mapLengths(fitting, input =>
    unit === 'inches' && typeof input === 'number' && !Number.isInteger(input * 64)
      ? toInches(toMillimetres(input), unit).toNumber()
      : input,
  );

/** Parses the text of each field again in `unit`, so 150 in becomes 150 mm. */
export function keepNumbers(fitting: Fitting, unit: LengthUnit, locale: Locale): Fitting {
  const previousUnit = unit === 'inches' ? 'millimetres' : 'inches';
  const visibleKeys = listDimensionFields(fitting).map(({ key }) => key);

  return mapLengths(fitting, (input, key) => {
    const typed = isInvalidInput(input)
      ? input.typed
      : formatNumericInput(input, locale, previousUnit);
    const reading = parseNumber(typed, unit, locale);
    if ('value' in reading) {
      return reading.value;
    }
    // The user could not correct invalid text in a hidden field.
    return visibleKeys.includes(key) ? { typed, problem: reading.problem, held: null } : null;
  });
}
