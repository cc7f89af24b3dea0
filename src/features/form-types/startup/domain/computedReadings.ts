import { msg } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import type { FormText } from '../../../../domain/entities/FormText';
import { getNumericValue, isInvalidInput } from '../../../../domain/entities/NumericInput';
import type { PrintContext } from '../../../../domain/FormDefinition';
import { formatDecimal, formatPercentage } from '../../../../domain/locale';
import type { Fact } from '../../../../domain/PdfBlock';
import { matchesEntry } from '../../../../domain/services/matchesEntry';
import { joinParts } from '../../../../domain/services/text';
import type { EquipmentReading } from './StartupData';
import { readingVocabulary } from './startupVocabularies';

/** Each is `undefined` until its readings all have a valid value, in one unit. */
export interface ComputedReadings {
  imbalancePercent?: number;
  temperatureSplit?: { degrees: number; unit: FormText };
}

const roundToHundredths = (value: number): number => Number(value.toFixed(2));

function findValues(
  readings: EquipmentReading[],
  names: (keyof typeof readingVocabulary.entries)[],
): { values: number[]; unit: FormText } | undefined {
  const rows = names.flatMap(
    name =>
      readings.find(({ param }) =>
        matchesEntry(param, readingVocabulary.entries[name], readingVocabulary),
      ) ?? [],
  );
  const unit = rows[0]?.unit ?? '';
  const values = rows
    .filter(row => !isInvalidInput(row.value) && equal(row.unit, unit))
    .flatMap(({ value }) => getNumericValue(value) ?? []);
  return values.length === names.length ? { values, unit } : undefined;
}

/** The largest deviation from the mean of `volts`, as a percentage of that mean. */
function computeImbalance(volts: number[]): number | undefined {
  const mean = volts.reduce((sum, value) => sum + value, 0) / volts.length;
  const deviation = Math.max(...volts.map(value => Math.abs(value - mean)));
  return mean > 0 ? roundToHundredths((100 * deviation) / mean) : undefined;
}

export function computeReadings(readings: EquipmentReading[]): ComputedReadings {
  const legs = findValues(readings, ['voltsL1L2', 'voltsL2L3', 'voltsL1L3']);
  const air = findValues(readings, ['returnAir', 'supplyAir']);
  return {
    imbalancePercent: legs && computeImbalance(legs.values),
    temperatureSplit: air && {
      degrees: roundToHundredths(Math.max(...air.values) - Math.min(...air.values)),
      unit: air.unit,
    },
  };
}

/** One fact for each value that could be computed. */
export function formatComputedReadings(
  { imbalancePercent, temperatureSplit: split }: ComputedReadings,
  { locale, resolveText }: Pick<PrintContext, 'locale' | 'resolveText'>,
): Fact[] {
  return [
    {
      label: locale.t(msg`Voltage imbalance`),
      value: imbalancePercent === undefined ? '' : formatPercentage(imbalancePercent, locale),
    },
    {
      label: locale.t(msg`Temperature split`),
      value: split
        ? joinParts([formatDecimal(split.degrees, locale), resolveText(split.unit)], ' ')
        : '',
    },
  ].filter(({ value }) => value);
}
