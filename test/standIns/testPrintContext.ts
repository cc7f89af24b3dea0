import { createTextResolver } from '../../src/domain/services/builtInText';
import { formTypes } from '../../src/features/form-types';
import { testLocale } from './testLocale';

const vocabularies = formTypes.flatMap(({ definition }) => definition.vocabularies ?? []);

/** Prints any form type in Canadian English. */
export const testPrintContext = {
  locale: testLocale,
  resolveText: createTextResolver({ vocabularies }, 'en'),
  currency: '$',
  date: '2027-03-10',
};
