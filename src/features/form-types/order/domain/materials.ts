import { msg } from '@lingui/core/macro';
import { defineVocabulary } from '../../../../domain/Vocabulary';

export const materialVocabulary = defineVocabulary('material', {
  galvanized: msg`Galvanized`,
  paintGrip: msg`Paint-grip`,
  aluminum: msg`Aluminum`,
  stainless: msg`Stainless`,
  blackSteel: msg`Black steel`,
});

export const linerVocabulary = defineVocabulary('liner', {
  none: msg`None`,
  halfInch: msg`1/2 in`,
  oneInch: msg`1 in`,
  oneAndHalfInches: msg`1 1/2 in`,
  twoInches: msg`2 in`,
});
