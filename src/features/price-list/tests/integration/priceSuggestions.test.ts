import fc from 'fast-check';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { buildPrice, createPriceActions } from '../../../../../test/priceActions';
import { combineSuggestions } from '../../../../domain/services/matchSuggestions';

let prices;

beforeEach(() => {
  prices = createPriceActions(launchTestApp());
});

test.each([
  ['ignores case and accents', 'DET', ['Détendeur']],
  ['ranks a match at the start first', 'fil', ['Filter rack', 'Filter', 'Air filter']],
  ['ranks the whole description first', 'filter', ['Filter', 'Filter rack', 'Air filter']],
  ['ranks a whole word before a prefix', 'duct 1', ['Duct 1 in', 'Duct 10 in', 'Duct 12 in']],
  ['takes words in any order', 'rack fil', ['Filter rack']],
  ['does not match inside a word', 'ilter', []],
  ['finds a code', 'bx-4', ['Belt']],
  ['takes the name of a built-in property as text', '__proto__ constructor', []],
])('a lookup %s', async (_description, query, expected) => {
  const descriptions = [
    'Air filter',
    'Détendeur',
    'Filter rack',
    'Filter',
    'Duct 10 in',
    'Duct 12 in',
    'Duct 14 in',
    'Duct 1 in',
  ];
  await prices.importPrices([
    ...descriptions.map(text => buildPrice(text)),
    buildPrice('Belt', { code: 'BX-42' }),
  ]);
  expect(await prices.suggestTexts(query)).toEqual(expected);
});

test('items and labour rates are offered separately', async () => {
  await prices.addPrice('Weld rod');
  await prices.addPrice('Welder', { kind: 'labour' });
  expect(await prices.suggestTexts('weld', 'item')).toEqual(['Weld rod']);
  expect(await prices.suggestTexts('weld', 'labour')).toEqual(['Welder']);
});

test("a listed price comes first, and hides a form's older price for the same text", () => {
  const listed = { text: 'Filter', cells: { rate: 12 } };
  const unlisted = { text: 'Filler', cells: { rate: 3 } };
  expect(combineSuggestions([listed], [unlisted, { text: 'filter', cells: { rate: 9 } }])).toEqual([
    listed,
    unlisted,
  ]);
});

test('after any edits, the index finds what a scan of the list finds', async () => {
  const words = ['duct', 'damper', 'elbow', 'el', '12', '120'];
  const description = fc
    .shuffledSubarray(words, { minLength: 1, maxLength: 3 })
    .map(list => list.join(' '));
  const edit = fc.record({
    type: fc.constantFrom('add', 'rename', 'delete'),
    description,
    index: fc.nat(),
  });

  await fc.assert(
    // The counts are near the sizes at which a page or a bucket is added.
    fc.asyncProperty(
      fc.constantFrom(12, 99, 102, 201),
      fc.array(edit, { maxLength: 10 }),
      async (initialCount, edits) => {
        const actions = createPriceActions(launchTestApp());
        await actions.importPrices(
          Array.from({ length: initialCount }, (_, index) =>
            buildPrice(`${words[index % 6]} n${index}`),
          ),
        );
        for (const [step, { type, description: text, index }] of edits.entries()) {
          const current = await actions.listPrices();
          const target = current[index % current.length].description;
          await {
            add: () => actions.addPrice(`${text} s${step}`),
            rename: () => actions.editPrice(target, { description: `${text} s${step}` }),
            delete: () => actions.deletePrice(target),
          }[type]();
        }

        const descriptions = (await actions.listPrices()).map(price => price.description);
        for (const query of [...words, 'du el', '12 n1']) {
          const found = await actions.store.findSuggestions('item', query, 1000);
          const expected = descriptions.filter(text =>
            query.split(' ').every(word => ` ${text}`.includes(` ${word}`)),
          );
          expect(found.map(({ text }) => text).sort()).toEqual(expected.sort());
        }
      },
    ),
    { seed: 15, numRuns: 25 },
  );
});
