import {
  createFrozenPhone,
  listFrozenRecords,
  readFrozenBackup,
} from '../../../../../test/fixtures/frozenFixtures';
import { createDevice } from '../support/testDevice';

const forms = listFrozenRecords(1, 'form/');

/** Restores the frozen backup on the frozen store, with `value` stored in format 1 under `key`. */
async function restoreOverValue(key, value) {
  const phone = await createFrozenPhone(1);
  phone.values.set(key, JSON.stringify({ version: 1, value }));
  const device = createDevice(phone);
  return { device, plan: await device.restoreBackup(readFrozenBackup(1)) };
}

test('a draft that differs counts as changed on both sides, and the later one is current', async () => {
  const draft = forms.find(form => form.status === 'draft');
  const { device } = await restoreOverValue(`form/${draft.id}`, {
    ...draft,
    from: 'Later',
    updatedAt: '2030-01-01T00:00:00.000Z',
  });
  expect(await device.formStore.get(draft.id)).toMatchObject({
    from: 'Later',
    conflicts: [{ isDocumentConflict: true }],
  });
});

test('a signature that only the backup has is added with no conflict', async () => {
  const signed = forms.find(form => form.type === 'toolbox');
  const draft = {
    ...signed,
    status: 'draft',
    signatures: [],
    frozen: null,
    sentAt: null,
    sentCopies: [],
  };
  const { device } = await restoreOverValue(`form/${signed.id}`, draft);
  expect(await device.formStore.get(signed.id)).toMatchObject({
    signatures: signed.signatures.map(({ imageUri }) => ({ imageUri })),
    conflicts: [],
  });
});

test('a company asks about a field that differs, and fills in one that is blank', async () => {
  const [company] = listFrozenRecords(1, 'company');
  const { device, plan } = await restoreOverValue('company', {
    ...company,
    name: 'Another name',
    addressLines: [],
  });
  expect(plan.conflicts).toMatchObject([{ localText: 'Another name', incomingText: company.name }]);
  expect((await device.companyStore.get()).addressLines).toEqual(company.addressLines);
});
