import assert from 'node:assert';
import { listRequiredFiles } from '../../../src/domain/services/formFiles';
import { buildFormRow } from '../../../src/domain/services/listing';

/** How a complete file ends. The painter stand-in writes JPEG bytes for both image formats. */
const fileEndings = { jpg: /\xff\xd9$/, png: /\xff\xd9$/, pdf: /%%EOF\s*$/, json: /\n}\s*$/ };

async function assertFileIsComplete({ phone }, path) {
  const ending = Buffer.from((await phone.files.readBytes(path)).slice(-8)).toString('latin1');
  assert.match(ending, fileEndings[path.split('.').pop()], `path=${path} is truncated`);
}

export function listReferencedFiles({ catalog }, { forms, company }) {
  const logoPaths = [company.logoUri, company.firstLetterhead?.logoUri].filter(Boolean);
  const formPaths = forms.flatMap(form => listRequiredFiles(form, catalog.of(form.type)));
  return [...new Set([...logoPaths, ...formPaths])];
}

/** Reads all records through `app`, and throws unless the storage invariants hold. */
export async function readVerifiedState(app) {
  const { phone, formStore, projectStore, companyStore, catalog } = app;
  const rows = await formStore.allRows();
  const forms = await Promise.all(rows.map(row => formStore.get(row.id)));
  const state = { forms, company: await companyStore.get(), counters: await formStore.counters() };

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
      JSON.stringify(rows[index]),
      JSON.stringify(buildFormRow(form, catalog.of(form.type))),
    );
    assert.ok(
      state.counters[form.type] > form.sequence,
      `The counter would reissue number=${form.number}`,
    );
    await projectStore.get(form.projectId);
  }
  for (const path of listReferencedFiles(app, state)) {
    await assertFileIsComplete(app, path);
  }
  return state;
}
