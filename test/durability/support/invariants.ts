import assert from 'node:assert';
import { listRequiredFiles } from '../../../src/domain/services/formFiles';
import { buildFormRow } from '../../../src/domain/services/listing';

/** How a complete file ends. The painter stand-in writes JPEG bytes for both image formats. */
const fileEndings = { jpg: /\xff\xd9$/, png: /\xff\xd9$/, pdf: /%%EOF\s*$/, json: /\n}\s*$/ };

/** By vault entry. Each write replaces a file's entry, so none is stale. */
const fileContents = new WeakMap();

export function readStoredBytes(phone, path) {
  const entry = phone.stored.get(path);
  assert.ok(entry, `path=${path} is missing`);
  if (!fileContents.has(entry)) {
    fileContents.set(entry, Buffer.concat(entry.chunks));
  }
  return fileContents.get(entry);
}

function assertFileIsComplete({ phone }, path) {
  const ending = readStoredBytes(phone, path).subarray(-8).toString('latin1');
  assert.match(ending, fileEndings[path.split('.').pop()], `path=${path} is truncated`);
}

export function listReferencedFiles({ catalog }, { forms, company }) {
  const logoPaths = [company.logoUri, company.firstLetterhead?.logoUri].filter(Boolean);
  const formPaths = forms.flatMap(form => listRequiredFiles(form, catalog.of(form.type)));
  return [...new Set([...logoPaths, ...formPaths])];
}

/** By phone, then by key: the last stored text and its decoded value. */
const decodedValues = new WeakMap();

/** Calls `readValue` only if the text under `key` has changed, since decoding dominates a long run. */
async function readCachedValue(phone, key, readValue) {
  const cache = decodedValues.get(phone) ?? new Map();
  decodedValues.set(phone, cache);
  const text = phone.values.get(key);
  if (!cache.has(key) || cache.get(key).text !== text) {
    cache.set(key, { text, value: await readValue() });
  }
  return cache.get(key).value;
}

export const readProject = ({ phone, projectStore }, id) =>
  readCachedValue(phone, `project/${id}`, () => projectStore.get(id));

/** Reads all records through `app`, and throws unless the storage invariants hold. */
export async function readVerifiedState(app) {
  const { phone, formStore, companyStore, catalog } = app;
  const rows = await formStore.allRows();
  const forms = await Promise.all(
    rows.map(({ id }) => readCachedValue(phone, `form/${id}`, () => formStore.get(id))),
  );
  const company = await readCachedValue(phone, 'company', () => companyStore.get());
  const state = { forms, company, counters: await formStore.counters() };

  const records = [...phone.values].filter(
    ([key, text]) => key.startsWith('form/') && text !== '"deleted"',
  );
  assert.equal(rows.length, records.length, 'The index must list every stored form once');
  assert.equal(
    new Set(forms.map(form => form.number)).size,
    forms.length,
    'Form numbers must be unique',
  );
  for (const [index, form] of forms.entries()) {
    assert.equal(
      JSON.stringify({ ...rows[index], searchBlock: undefined }),
      JSON.stringify(buildFormRow(form, catalog.of(form.type))),
    );
    assert.ok(
      state.counters[form.series || form.type] > form.sequence,
      `The counter would reissue number=${form.number}`,
    );
    await readProject(app, form.projectId);
  }
  for (const path of listReferencedFiles(app, state)) {
    assertFileIsComplete(app, path);
  }
  return state;
}
