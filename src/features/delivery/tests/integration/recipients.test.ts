import { acceptingPrompts } from '../../../../../dev/standIns/acceptingPrompts';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { copyFormToken } from '../../../forms/application/CopyFormUseCase';
import { saveProjectToken } from '../../../projects/application/SaveProjectUseCase';
import { sendFormsToken } from '../../application/SendFormsUseCase';

const client = {
  id: 'client',
  name: 'Dana Whitfield',
  role: 'Client',
  email: 'dana@client.example',
};
const shop = { id: 'shop', name: 'Apex Sheet Metal', role: 'Shop', email: 'orders@shop.example' };

let phone, services, core, actions, projectId;

beforeEach(async () => {
  ({ phone, services, core, actions } = launchTestApp());
  projectId = (await actions.addProject({ contacts: [client, shop] })).id;
});

const createChoice = (contacts, isStanding = false) => ({
  chooseRecipients: async () => ({ contactIds: contacts.map(({ id }) => id), isStanding }),
});

async function startForm(type, header = {}) {
  const { id } = await actions.start(type, {}, projectId);
  await actions.edit(id, {}, header);
  return id;
}

test('an order addressed to the shop does not reach the client', async () => {
  await actions.send(await startForm('order', { to: shop }));
  expect(phone.mailed[0].to).toEqual([shop.email]);
});

test('the first person chosen becomes the To, and the others get a copy', async () => {
  const form = await actions.send(await startForm('rfi'), createChoice([shop, client]));
  expect(form).toMatchObject({ to: shop, copyTo: [client.id], sentTo: [shop.email, client.email] });
});

test('a person chosen for one work order does not get an invoice to someone else', async () => {
  const firstId = await startForm('workOrder');
  await actions.sign(firstId);
  await actions.send(firstId, createChoice([shop]));
  const invoiceId = await startForm('workOrder', { to: client });
  await actions.edit(invoiceId, { kind: 'invoice' });
  await actions.sign(invoiceId);
  await actions.send(invoiceId);
  expect(phone.mailed.map(({ to }) => to)).toEqual([[shop.email], [client.email]]);
});

test('a signed form goes to its To’s corrected address', async () => {
  const formId = await startForm('workOrder', { to: client });
  await actions.sign(formId);
  await services(saveProjectToken).change(projectId, {
    contacts: [{ ...client, email: 'dana@new.example' }],
  });
  await actions.send(formId);
  expect(phone.mailed[0].to).toEqual(['dana@new.example']);
});

test('ticks that the user never confirmed are replaced by their choice', async () => {
  const formId = await startForm('order', {
    to: shop,
    copyTo: [client.id],
    isCopyToConfirmed: false,
  });
  await actions.send(formId, createChoice([]));
  expect(phone.mailed[0].to).toEqual([shop.email]);
});

describe('a standing choice', () => {
  const expectedRecipients = { to: shop, copyTo: [client.id] };
  let formId;

  beforeEach(async () => {
    formId = await startForm('rfi');
    await actions.send(formId, createChoice([shop, client], true));
  });

  test('addresses a new form of that type', async () => {
    expect(await actions.start('rfi', {}, projectId)).toMatchObject(expectedRecipients);
  });

  test('addresses a duplicate', async () => {
    expect(await services(copyFormToken).duplicateForm(formId)).toMatchObject(expectedRecipients);
  });

  test('does not address another type', async () => {
    expect(await actions.start('order', {}, projectId)).toMatchObject({ to: null, copyTo: [] });
  });
});

describe('several forms', () => {
  const emailForms = formIds => services(sendFormsToken).emailForms(formIds, acceptingPrompts);
  const listStatuses = async () => (await core.formStore.allRows()).map(({ status }) => status);

  test('with the same recipients share one e-mail', async () => {
    await emailForms([
      await startForm('rfi', { to: shop }),
      await startForm('order', { to: shop }),
    ]);
    expect(phone.mailed).toMatchObject([
      { attachmentName: 'RFI-0001.pdf', additionalAttachments: [{ name: 'ORD-0001.pdf' }] },
    ]);
    expect(await listStatuses()).toEqual(['sent', 'sent']);
  });

  test('with different recipients go in separate e-mails', async () => {
    await emailForms([
      await startForm('rfi', { to: client }),
      await startForm('order', { to: shop }),
    ]);
    expect(phone.mailed).toMatchObject([
      { to: [client.email], attachmentName: 'RFI-0001.pdf', additionalAttachments: [] },
      { to: [shop.email], attachmentName: 'ORD-0001.pdf', additionalAttachments: [] },
    ]);
  });

  test('stop at the first cancelled composer', async () => {
    phone.mailResult = 'cancelled';
    await emailForms([
      await startForm('rfi', { to: client }),
      await startForm('order', { to: shop }),
    ]);
    expect(phone.mailed).toHaveLength(1);
    expect(await listStatuses()).toEqual(['draft', 'draft']);
  });

  test('are not sent while one lacks a required signature', async () => {
    await emailForms([
      await startForm('rfi', { to: shop }),
      await startForm('workOrder', { to: shop }),
    ]);
    expect(phone.mailed).toEqual([]);
  });
});
