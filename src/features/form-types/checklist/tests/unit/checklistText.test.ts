import { testLocale } from '../../../../../../test/standIns/testLocale';
import { languages } from '../../../../../domain/locale';
import { createTextResolver } from '../../../../../domain/services/builtInText';
import { builtInChecklists } from '../../domain/builtInChecklists';
import { checklistDefinition } from '../../domain/checklistDefinition';
import {
  createChecklistEntrySchema,
  formatChecklistText,
  parseChecklistText,
} from '../../domain/checklistText';

const parseLabels = text => parseChecklistText(text).map(({ label }) => label);

test.each([
  'Tires\nLights',
  '  Tires \r\n\r\nLights\r\n',
  '• Tires\n•\tLights',
  '1. Tires\n2) Lights',
  '- [ ] Tires\n- [x] Lights',
  '☐Tires\n☐ Lights\n-',
])('%j gives the same two checks', text => {
  expect(parseLabels(text)).toEqual(['Tires', 'Lights']);
});

test.each(['1.5 m clearance', '-5 °C or warmer', '3 points of contact'])(
  '%j keeps its number',
  line => {
    expect(parseLabels(line)).toEqual([line]);
  },
);

test('a line that ends in a colon heads the checks below it', () => {
  expect(parseChecklistText('Keys\nExtérieur :\nTires\nLights')).toMatchObject([
    { heading: '', label: 'Keys' },
    { heading: 'Extérieur', label: 'Tires' },
    { heading: 'Extérieur', label: 'Lights' },
  ]);
});

test('no line is lost if every line ends in a colon', () => {
  expect(parseLabels('Tires:\nLights:')).toEqual(['Tires:', 'Lights:']);
});

test.each(languages)('a copy of each built-in checklist in %s has the same items', language => {
  const resolveText = createTextResolver(checklistDefinition, language);
  const normalizeText = text => resolveText(text).replace(/\s/g, ' ');
  for (const { items } of builtInChecklists) {
    expect(parseChecklistText(formatChecklistText(items, resolveText))).toMatchObject(
      items.map(({ heading, label }) => ({
        heading: normalizeText(heading),
        label: normalizeText(label),
      })),
    );
  }
});

test.each([
  ['Name this checklist', { name: ' ' }],
  ['Another checklist has this name', { name: 'TRAILER' }],
  ['Enter at least one check', { text: '-\n' }],
  ['A list can hold up to 500 rows.', { text: 'Tires\n'.repeat(501) }],
])('an invalid entry is refused with "%s"', (expectedMessage, entry) => {
  const { error } = createChecklistEntrySchema(['Trailer'], testLocale).safeParse({
    name: 'Van',
    text: 'Tires',
    ...entry,
  });

  expect(error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
