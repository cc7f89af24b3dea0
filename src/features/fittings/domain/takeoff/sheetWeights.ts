import type { FormText } from '../../../../domain/entities/FormText';
import { matchesEntry } from '../../../../domain/services/matchesEntry';
import { foldText, oneLine } from '../../../../domain/services/text';
import { materialVocabulary } from '../shopOptions';

const { galvanized, paintGrip, blackSteel, stainless } = materialVocabulary.entries;

const gauges = [30, 28, 26, 24, 22, 20, 18, 16];

/** `weights` are in lb/ft², in the order of `gauges`. `alias` matches other names that people type. */
const sheetMetals = [
  {
    entries: [galvanized, paintGrip],
    alias: /^(galv(\.|ani[sz]ed)?( steel)?|paint ?grip)$/,
    weights: [0.656, 0.781, 0.906, 1.156, 1.406, 1.656, 2.156, 2.656],
  },
  {
    entries: [blackSteel],
    alias: /^black( iron)?$/,
    weights: [0.5, 0.625, 0.75, 1, 1.25, 1.5, 2, 2.5],
  },
  {
    entries: [stainless],
    alias: /^(stainless steel|ss)$/,
    weights: [0.52, 0.65, 0.78, 1.04, 1.3, 1.56, 2.08, 2.6],
  },
];

/** "24", "24 ga", "#24" or "cal. 24". */
const gaugePattern = /^(?:#|cal(?:\.|ibre)?)? ?(\d\d) ?(?:g|ga\.?|gau?ge)?$/;

const foldTypedText = (text: FormText): string =>
  typeof text === 'string' ? foldText(oneLine(text)) : '';

/** In lb/ft². `undefined` unless the table has both `material` and `gauge`. */
export function findSheetWeight(material: FormText, gauge: FormText): number | undefined {
  const metal = sheetMetals.find(
    ({ entries, alias }) =>
      alias.test(foldTypedText(material)) ||
      entries.some(entry => matchesEntry(material, entry, materialVocabulary)),
  );
  const [, digits] = gaugePattern.exec(foldTypedText(gauge)) ?? [];
  return metal?.weights[gauges.indexOf(Number(digits))];
}
