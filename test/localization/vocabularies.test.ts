import * as keyTables from '../../src/domain/format/migrations/0002/textKeys';
import { languages } from '../../src/domain/locale';
import { createTextResolver } from '../../src/domain/services/builtInText';
import { formTypes } from '../../src/features/form-types';

const vocabularies = [
  ...new Set(formTypes.flatMap(({ definition }) => definition.vocabularies ?? [])),
];

test.each(Object.entries(keyTables))(
  'each %s key from format 1 has its English of then',
  (_name, keyTable) => {
    const resolveText = createTextResolver({ vocabularies }, 'en');

    expect([...keyTable.values()].map(key => resolveText({ key }))).toEqual([...keyTable.keys()]);
  },
);

test('no two vocabularies share a key', () => {
  const keys = vocabularies.flatMap(({ messages }) => [...messages.keys()]);

  expect(keys).toEqual([...new Set(keys)]);
});

test.each(languages)(
  'the entries of each vocabulary differ in %s, as a pick-list needs',
  language => {
    for (const { options } of vocabularies) {
      const labels = options.map(createTextResolver({ vocabularies }, language));

      expect(labels).toEqual([...new Set(labels)]);
    }
  },
);
