import { msg } from '@lingui/core/macro';
import type { FormText } from '../../../domain/entities/FormText';
import { defineVocabulary } from '../../../domain/Vocabulary';
import type { Fitting } from './Fitting';

const gaugeVocabulary = defineVocabulary('gauge', {
  shopStandard: msg`Shop standard`,
});

const ductEndVocabulary = defineVocabulary('ductEnd', {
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

/** For the `vocabularies` of a form type that holds fittings. */
export const fittingVocabularies = [gaugeVocabulary, ductEndVocabulary];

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
