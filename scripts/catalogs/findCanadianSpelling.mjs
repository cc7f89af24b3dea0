const canadianSpellings = [
  '(arm|behavi|col|endeav|fav|flav|harb|hon|hum|lab|neighb|od|rig|rum|vap)our',
  '(calib|cent|fib|lit|met|mit|louv|theat)r(e[sd]?|ing|eline|eglass)\\b',
  '(bevel|cancel|channel|dial|fuel|label|level|model|shovel|signal|total|travel|tunnel|initial)l(ed|ing|er)',
  '(def|lic|off)ence',
  '\\b(analogue|catalogue|cheque|grey|mould|smoulder|storey|sulphur|practis|instalment|enrolment)',
  'acknowledgement|judgement',
];
const canadianWordPattern = new RegExp(`\\w*(?:${canadianSpellings.join('|')})\\w*`, 'i');

/** Returns the first word of `text` that US English spells differently, if any. */
export function findCanadianSpelling(text) {
  return canadianWordPattern.exec(text)?.[0];
}
