import { editPriceListToken } from '../src/features/price-list/application/EditPriceListUseCase';
import { importPricesToken } from '../src/features/price-list/application/ImportPricesUseCase';
import { priceListStoreToken } from '../src/features/price-list/application/PriceListStore';
import {
  guessColumns,
  guessTableIndex,
} from '../src/features/price-list/domain/import/guessColumns';
import { previewImport } from '../src/features/price-list/domain/import/previewImport';

export const buildPrice = (description, overrides = {}) => ({
  kind: 'item',
  code: '',
  description,
  unit: '',
  rate: 10,
  ...overrides,
});

const selectFields = ({ kind, code, description, unit, rate }) => ({
  kind,
  code,
  description,
  unit,
  rate,
});

/** What a user does with the price list, through the launched `services` of a test phone. */
export function createPriceActions({ phone, services }) {
  const store = services(priceListStoreToken);
  const editor = services(editPriceListToken);
  const importer = services(importPricesToken);
  const listEntries = async () => (await store.getList()).entries;
  const findEntry = async description =>
    (await listEntries()).find(entry => entry.description === description);

  /** Picks `bytes`, and returns what the preview shows once `answers` replace the guesses. */
  async function previewFile(bytes, answers = {}) {
    phone.nextFiles = [{ name: 'prices', bytes }];
    const tables = await importer.pickTables();
    const table = tables[guessTableIndex(tables)];
    const guess = guessColumns(table);
    const options = { ...answers, mapping: { ...guess.mapping, ...answers.mapping } };
    return { table, ...guess, ...previewImport(table, options, await listEntries(), '$') };
  }

  return {
    store,
    previewFile,
    importFile: async (bytes, answers) => {
      const preview = await previewFile(bytes, answers);
      await importer.importRows(preview.rows);
      return preview;
    },
    importPrices: prices =>
      importer.importRows(prices.map((price, index) => ({ ...price, rowNumber: index + 1 }))),
    addPrice: (description, overrides) =>
      editor.savePrice({ fields: buildPrice(description, overrides) }),
    editPrice: async (description, changes) => {
      const entry = await findEntry(description);
      await editor.savePrice({ id: entry.id, fields: { ...selectFields(entry), ...changes } });
    },
    deletePrice: async description => editor.deletePrice((await findEntry(description)).id),
    deleteAllPrices: () => editor.deleteAllPrices(),
    /** Sorted by description, then code. */
    listPrices: async () =>
      (await listEntries())
        .map(selectFields)
        .sort(
          (first, second) =>
            first.description.localeCompare(second.description) ||
            first.code.localeCompare(second.code),
        ),
    suggestTexts: async (query, kind = 'item') =>
      (await store.findSuggestions(kind, query, 3)).map(({ text }) => text),
  };
}
