import { msg } from '@lingui/core/macro';
import { defineVocabulary } from '../../../../domain/Vocabulary';

export const ppeVocabulary = defineVocabulary('ppe', {
  hardHat: msg`Hard hat`,
  safetyGlasses: msg`Safety glasses`,
  safetyBoots: msg`Safety boots`,
  hiVis: msg`Hi-vis`,
  cutResistantGloves: msg`Cut-resistant gloves`,
  hearingProtection: msg`Hearing protection`,
  faceShield: msg`Face shield`,
  respirator: msg`Respirator`,
  harnessAndLanyard: msg`Harness and lanyard`,
  arcRatedClothing: msg`Arc-rated clothing`,
  insulatedGloves: msg`Insulated gloves`,
  weldingHelmet: msg`Welding helmet`,
  gasMonitor: msg`Gas monitor`,
});
