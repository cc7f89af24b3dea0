import { readFileSync } from 'node:fs';
import { parse as parseFont } from 'opentype.js';
import { typefaces } from '../../src/theme/tokens';

const defaultSubstitutions = ['calt', 'clig', 'liga'];

test.each(Object.values(typefaces))('%s substitutes no typed characters', fontFamily => {
  const font = parseFont(new Uint8Array(readFileSync(`assets/fonts/${fontFamily}.ttf`)).buffer);
  const activeFeatures = font.tables.gsub.features.filter(
    ({ tag, feature }) =>
      defaultSubstitutions.includes(tag) && feature.lookupListIndexes.length > 0,
  );
  expect(activeFeatures).toEqual([]);
});
