import samples from '../../../../test/cases/scripts.json';
import { getTextDirection } from '../../services/textDirection';
import { textWidth } from '../../services/textWidth';
import { wrapText } from '../../services/wrapText';

const fontSize = 10;

test("replaces Word's private-use bullets", () => {
  expect(wrapText('\uf0b7\tBelts\n\uf0a7\tFilters', 200, fontSize)).toEqual([
    '• Belts',
    '• Filters',
  ]);
});

test.each([
  ['rtl', samples.hebrew],
  ['ltr', `Ask ${samples.arabicName} first`],
])('every line of a %s paragraph keeps that direction', (direction, paragraph) => {
  const directions = wrapText(paragraph, 35, fontSize).map(getTextDirection);
  expect(new Set(directions)).toEqual(new Set([direction]));
});

test('each paragraph has its own direction', () => {
  const lines = wrapText(`1. ${samples.hebrew}\n2. Done`, 500, fontSize);
  expect(lines.map(getTextDirection)).toEqual(['rtl', 'ltr']);
});

test.each([
  ['รื่', 'ร'],
  ['कें', 'क'],
  ['\u200fA', 'A'],
])('the marks of %s add no width to %s', (marked, base) => {
  expect(textWidth(marked, fontSize)).toBe(textWidth(base, fontSize));
});

test.each(['รื่', 'น้ำ', 'क्षि', '👷🏽‍♀️', '🇨🇦'])('never splits the grapheme %s', grapheme => {
  expect(wrapText(grapheme.repeat(2), 1, fontSize)).toEqual([grapheme, grapheme]);
});

test('breaks Thai between syllables', () => {
  expect(wrapText('และเปลี่ยนแผ่นใหม่', 32, fontSize)).toEqual(['และ', 'เปลี่ยน', 'แผ่น', 'ใหม่']);
});

test.each(['thai', 'hindi', 'chinese'])('%s fills each line, also after a short word', script => {
  const lines = wrapText(`RTU-4 ${samples[script].repeat(8)}`, 500, fontSize).slice(0, -1);
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.filter(line => textWidth(line, fontSize) < 400)).toEqual([]);
});

test('starts no line of Chinese with punctuation', () => {
  const lines = wrapText(samples.chinese, 22, fontSize);
  expect(lines.filter(line => /^[，。]/.test(line))).toEqual([]);
});

test('a word too long for a line breaks after a hyphen', () => {
  expect(wrapText('2614-MECH-SHOP-0042', 70, fontSize)).toEqual(['2614-MECH-', 'SHOP-0042']);
});

test('a hyphenated word that fits a line stays whole', () => {
  expect(wrapText('Call 604-555-0142', 80, fontSize)).toEqual(['Call', '604-555-0142']);
});
