import { msg } from '@lingui/core/macro';
import type { FormText } from '../../../domain/entities/FormText';
import { defineVocabulary } from '../../../domain/Vocabulary';
import type { Fitting } from './Fitting';

const gaugeVocabulary = defineVocabulary('gauge', {
  shopStandard: msg`Shop standard`,
});

export const ductEndVocabulary = defineVocabulary('ductEnd', {
  slipAndDrive: msg`S&D`,
  tdc: msg`TDC/TDF`,
  slipOnFlange: msg`Slip-on flange`,
  flangeIn: msg`Flange in`,
  flangeOut: msg`Flange out`,
  raw: msg`Raw`,
  crimp: msg`Crimp`,
  plain: msg`Plain`,
  coupling: msg`Coupling`,
});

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

export const pressureClassVocabulary = defineVocabulary('pressureClass', {
  halfInch: msg`1/2 in. w.c. (125 Pa)`,
  oneInch: msg`1 in. w.c. (250 Pa)`,
  twoInches: msg`2 in. w.c. (500 Pa)`,
  threeInches: msg`3 in. w.c. (750 Pa)`,
  fourInches: msg`4 in. w.c. (1000 Pa)`,
  sixInches: msg`6 in. w.c. (1500 Pa)`,
  tenInches: msg`10 in. w.c. (2500 Pa)`,
});

/** For the `vocabularies` of a form type that holds fittings. */
export const fittingVocabularies = [
  gaugeVocabulary,
  ductEndVocabulary,
  materialVocabulary,
  linerVocabulary,
  pressureClassVocabulary,
];

export const gaugeOptions: FormText[] = [
  ...gaugeVocabulary.options,
  ...['30', '28', '26', '24', '22', '20', '18', '16'],
];

const ends = ductEndVocabulary.entries;

export const endOptions: Record<Fitting['shape'], FormText[]> = {
  rectangular: [
    ends.slipAndDrive,
    ends.tdc,
    ends.slipOnFlange,
    ends.flangeIn,
    ends.flangeOut,
    ends.raw,
  ],
  round: [ends.crimp, ends.plain, ends.coupling],
};

/** The straight duct that a 60 in coil leaves after each joint is formed. */
export const standardLengths = [
  { inches: 59, getLabel: (length: string) => msg`${length} for S&D` },
  { inches: 56, getLabel: (length: string) => msg`${length} for TDC` },
];
