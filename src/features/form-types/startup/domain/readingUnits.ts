import { msg } from '@lingui/core/macro';
import type { FormText } from '../../../../domain/entities/FormText';
import { defineVocabulary } from '../../../../domain/Vocabulary';

export const readingUnitVocabulary = defineVocabulary('readingUnit', {
  inchesOfWater: msg({ message: 'in. w.c.', context: 'unit' }),
  cfm: msg({ message: 'CFM', context: 'unit' }),
  rpm: msg({ message: 'RPM', context: 'unit' }),
  gpm: msg({ message: 'GPM', context: 'unit' }),
  microns: msg({ message: 'microns', context: 'unit' }),
  foot: msg({ message: 'ft', context: 'unit' }),
});

/* eslint-disable lingui/no-unlocalized-strings -- Symbols that are the same in every language. */
const unitSymbols = {
  volts: 'V',
  amps: 'A',
  hertz: 'Hz',
  fahrenheit: '°F',
  celsius: '°C',
  psig: 'psig',
  kilopascals: 'kPa',
  pascals: 'Pa',
  litresPerSecond: 'L/s',
  percent: '%',
  ppm: 'ppm',
  microamps: 'µA',
  pounds: 'lb',
  ounces: 'oz',
};
/* eslint-enable lingui/no-unlocalized-strings */

export const readingUnits = { ...unitSymbols, ...readingUnitVocabulary.entries };

const offeredUnitNames = [
  'volts',
  'amps',
  'hertz',
  'fahrenheit',
  'celsius',
  'psig',
  'kilopascals',
  'inchesOfWater',
  'pascals',
  'cfm',
  'litresPerSecond',
  'rpm',
  'gpm',
  'percent',
  'ppm',
  'microns',
  'microamps',
  'pounds',
  'ounces',
] as const;

export const readingUnitOptions: FormText[] = offeredUnitNames.map(name => readingUnits[name]);
