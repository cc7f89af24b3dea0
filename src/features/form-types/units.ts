import { msg } from '@lingui/core/macro';
import { defineVocabulary } from '../../domain/Vocabulary';

/** The units that work orders and orders offer. Any other may be typed. */
export const unitVocabulary = defineVocabulary('unit', {
  each: msg({ message: 'ea', context: 'unit' }),
  piece: msg({ message: 'pc', context: 'unit' }),
  foot: msg({ message: 'ft', context: 'unit' }),
  inch: msg({ message: 'in', context: 'unit' }),
  squareFoot: msg({ message: 'sq ft', context: 'unit' }),
  metre: msg({ message: 'm', context: 'unit' }),
  pound: msg({ message: 'lb', context: 'unit' }),
  kilogram: msg({ message: 'kg', context: 'unit' }),
  gallon: msg({ message: 'gal', context: 'unit' }),
  litre: msg({ message: 'L', context: 'unit' }),
  length: msg({ message: 'length', context: 'unit' }),
  sheet: msg({ message: 'sheet', context: 'unit' }),
  roll: msg({ message: 'roll', context: 'unit' }),
  box: msg({ message: 'box', context: 'unit' }),
  bundle: msg({ message: 'bundle', context: 'unit' }),
  pail: msg({ message: 'pail', context: 'unit' }),
  tube: msg({ message: 'tube', context: 'unit' }),
  set: msg({ message: 'set', context: 'unit' }),
  lot: msg({ message: 'lot', context: 'unit' }),
  hour: msg({ message: 'hr', context: 'unit' }),
  day: msg({ message: 'day', context: 'unit' }),
  trip: msg({ message: 'trip', context: 'unit' }),
});
