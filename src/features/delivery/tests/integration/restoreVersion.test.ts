import { launchTestApp, renderPdfText } from '../../../../../test/launchTestApp';
import { dayOf } from '../../../../domain/services/calendar';
import { saveProjectToken } from '../../../projects/application/SaveProjectUseCase';

const createItems = rate => ({ items: [{ desc: 'Motor', qty: 1, unit: 'ea', rate }] });

let phone, services, core, actions, formId;

beforeEach(async () => {
  ({ phone, services, core, actions } = launchTestApp());
  formId = (await actions.start('workOrder', createItems(200))).id;
  await actions.sign(formId);
});

async function changePriceAndSign(rate) {
  await actions.edit(formId, createItems(rate));
  return actions.sign(formId, 'Omar Haddad');
}

test('brings back the content with its signature', async () => {
  const { data, signatures } = await core.formStore.get(formId);
  await changePriceAndSign(300);
  expect(await actions.restoreVersion(formId)).toMatchObject({
    status: 'signed',
    data,
    signatures,
  });
  expect(await phone.files.exists(signatures[0].imageUri)).toBe(true);
});

test('keeps the replaced state, which can be restored in turn', async () => {
  const { data, signatures } = await changePriceAndSign(300);
  await actions.restoreVersion(formId);
  expect(await actions.restoreVersion(formId, -1)).toMatchObject({ data, signatures });
});

test('changes nothing if the user declines', async () => {
  const form = await changePriceAndSign(300);
  expect(await actions.restoreVersion(formId, 0, { confirmLoss: async () => false })).toEqual(form);
});

test('prints the project details that were signed', async () => {
  const { projectId } = await actions.edit(formId, createItems(300));
  await services(saveProjectToken).change(projectId, { name: 'Depot' });
  await actions.restoreVersion(formId);
  expect(await renderPdfText(phone, formId)).toContain('Harbour View');
});

test('keeps the form void', async () => {
  await changePriceAndSign(300);
  await actions.setVoid(formId);
  expect((await actions.restoreVersion(formId)).voidedOn).toBe(dayOf(phone.time));
});

describe('a version that was sent', () => {
  beforeEach(async () => {
    await actions.send(formId);
    await changePriceAndSign(300);
  });

  test('is Sent again if nothing went out since', async () => {
    expect(await actions.restoreVersion(formId)).toMatchObject({ status: 'sent', revision: 0 });
  });

  test('takes the next revision if another went out since', async () => {
    await actions.send(formId);
    expect(await actions.restoreVersion(formId)).toMatchObject({ status: 'signed', revision: 2 });
  });

  test('is Sent again once the only later share is withdrawn', async () => {
    await actions.share(formId);
    await actions.restoreVersion(formId);
    expect(await actions.resolveCopy(formId, 'withdrawn')).toMatchObject({
      status: 'sent',
      revision: 0,
    });
  });
});
