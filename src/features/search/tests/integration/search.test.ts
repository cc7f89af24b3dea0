import { z } from 'zod';
import { idSchema } from '../../../../domain/entities/primitives';
import { CancelledError } from '../../../../domain/errors';
import { listFormTexts } from '../../../../domain/search/listFormTexts';
import { createFitting } from '../../../fittings/domain/Fitting';
import { launchSearchApp } from '../searchActions';

async function seedForms() {
  const app = launchSearchApp();
  const { actions } = app;
  const harbour = await actions.addProject();
  const depot = await actions.addProject({ name: 'Łódź Depot', jobNumber: '77' });
  const buildItem = desc => ({ desc, qty: 2, unit: '', rate: 20 });
  await actions.start('rfi', { subject: 'Damper access' }, harbour.id);
  await actions.start('rfi', { subject: 'Beam clash', question: 'Move the damper?' }, harbour.id);
  const rfi = await actions.start(
    'rfi',
    { subject: '2 ceiling heights', location: '三楼机房' },
    depot.id,
  );
  await actions.addPhoto(rfi.id, 'Scorched flange');
  const items = [buildItem('Fan belt'), buildItem('Pleated filter 24×12')];
  const workOrder = await actions.start(
    'workOrder',
    { jobDesc: 'Service RTU 4', po: 'PO#88120-B', items },
    harbour.id,
  );
  await actions.sign(workOrder.id, 'Siobhán O’Brien');
  await actions.start('workOrder', { kind: 'quote', jobDesc: 'Make up air' }, depot.id);
  await actions.start('startup', { serial: 'SN-4821K/0937' }, harbour.id);
  await actions.start(
    'hazard',
    {
      task: 'Hang duct',
      hazards: [{ hazard: { key: 'hazard.ladder' }, risk: 'high', control: '' }],
      workers: [{ signatureId: 'zebra-1', name: 'José Núñez', company: 'Apex' }],
    },
    harbour.id,
  );
  return app;
}

describe.each([
  ['before the indexing pass', false],
  ['from the stored index', true],
])('%s', (_state, isIndexed) => {
  let app;
  beforeAll(async () => {
    const firstLaunch = await seedForms();
    if (isIndexed) {
      await firstLaunch.runIndexingPass();
    }
    app = launchSearchApp(firstLaunch.phone);
  });

  test.each([
    ['a serial', 'SN-4821K/0937', ['SR-0001']],
    ['a serial without its punctuation', 'sn4821k0937', ['SR-0001']],
    ['the last part of a serial', '0937', ['SR-0001']],
    ['a PO', 'po 88120', ['WO-0001']],
    ['a worker, without accents', 'nunez', ['HA-0001']],
    ['a signer, without the apostrophe', 'obrien', ['WO-0001']],
    ['a signer, with a straight apostrophe', "O'Brien", ['WO-0001']],
    ['a second item', 'pleat', ['WO-0001']],
    ['a size', '24x12', ['WO-0001']],
    ['a tag that was typed with a space', 'RTU-4', ['WO-0001']],
    ['two words that are searched with a hyphen', 'make-up', ['WO-0002']],
    ['a caption', 'scorched', ['RFI-0003']],
    ['a word inside Chinese text', '机房', ['RFI-0003']],
    ['a project', 'lodz', ['WO-0002', 'RFI-0003']],
    ['a job number', '77', ['WO-0002', 'RFI-0003']],
    ['a type', 'hazard assess', ['HA-0001']],
    ['a kind', 'quote', ['WO-0002']],
    ['built-in text', 'ladder', ['HA-0001']],
    ['words from a title and a project', ' DAMPER  harbour access ', ['RFI-0001']],
    ['a title before a newer form’s body', 'damper', ['RFI-0001', 'RFI-0002']],
    ['nothing by the middle of a word', 'amper', []],
    ['nothing by an id', 'zebra', []],
    ['nothing by a file path', 'images', []],
  ])('finds %s', async (_description, text, expectedNumbers) => {
    expect(await app.findNumbers(text)).toEqual(expectedNumbers);
  });

  test.each(['rfi 2', 'RFI-2', 'RFI2', 'rfi-0002', 'RFI #02'])(
    '"%s" finds only RFI-0002',
    async text => {
      expect(await app.findNumbers(text)).toEqual(['RFI-0002']);
    },
  );
});

test('a form that mentions a number follows the form with that number', async () => {
  const app = await seedForms();
  await app.actions.start('transmittal', { remarks: 'As answered in RFI-0002.' });
  expect(await app.findNumbers('rfi 2')).toEqual(['RFI-0002', 'TR-0001']);
});

test('built-in text is found in the screens’ language, with no new pass', async () => {
  const app = await seedForms();
  await app.runIndexingPass();
  await app.core.locales.setScreenLanguage('fr');
  expect(await app.findNumbers('echelle')).toEqual(['HA-0001']);
  expect(await app.findNumbers('ladder')).toEqual([]);
});

test('an order is found by the type of its second fitting', async () => {
  const app = launchSearchApp();
  await app.actions.start('order', { fittings: [createFitting('tee'), createFitting('reducer')] });
  expect(await app.findNumbers('reducer')).toEqual(['ORD-0001']);
});

test('every free-text field of every registered type is searched', async () => {
  const app = launchSearchApp();
  const project = await app.actions.addProject();
  for (const { type, schema } of app.core.catalog.all) {
    const { id, number, data } = await app.actions.start(type, {}, project.id);
    for (const field of Object.keys(data)) {
      const text = `typed zz${type}${field}zz`;
      if (schema.safeParse({ ...data, [field]: text }).success) {
        await app.actions.edit(id, { [field]: text });
        expect([text, await app.findNumbers(text)]).toEqual([text, [number]]);
      }
    }
  }
});

test('text is collected through each kind of schema that a new type may use', () => {
  const schema = z.object({
    id: idSchema,
    state: z.enum(['open']),
    optional: z.string().optional(),
    nested: z.array(z.object({ note: z.string().max(9) }).nullable()).default([]),
    byName: z.record(z.string(), z.string()),
    trimmed: z.string().transform(text => text.trim()),
  });
  const data = {
    id: 'a1',
    state: 'open',
    optional: 'one',
    nested: [null, { note: 'two' }],
    byName: { x: 'three' },
    trimmed: 'four',
  };
  expect(listFormTexts(data, schema)).toEqual(['one', 'two', 'three', 'four']);
});

test('the newest matches are reported before older forms are read', async () => {
  const app = launchSearchApp();
  const forms = await app.seedRfis(100);
  await app.runIndexingPass();
  const onFirstResults = jest.fn();
  const { ranks } = await app.runSearch('duct', { onFirstResults });
  const firstIds = [...onFirstResults.mock.calls[0][0].ranks.keys()];
  expect(firstIds.reverse()).toEqual(forms.slice(-32).map(form => form.id));
  expect(ranks.size).toBe(100);
});

test('an aborted search rejects', async () => {
  const app = launchSearchApp();
  await app.seedRfis(1);
  const controller = new AbortController();
  controller.abort();
  await expect(app.runSearch('duct', { signal: controller.signal })).rejects.toThrow(
    CancelledError,
  );
});
