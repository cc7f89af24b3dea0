import { launchTestApp } from '../../../../../test/launchTestApp';
import { testPhone } from '../../../../../test/standIns/testPhone';
import { getCopyState } from '../../../../domain/services/revisions';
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

const listCopyStates = form => form.sentCopies.map(getCopyState);
const readCopies = form =>
  Promise.all(form.sentCopies.map(({ pdfUri }) => phone.files.readBytes(pdfUri)));

describe('a shared form', () => {
  beforeEach(() => actions.share(formId));

  test('stays Signed, with a pending copy', async () => {
    const form = await core.formStore.get(formId);
    expect([form.status, listCopyStates(form)]).toEqual(['signed', ['pending']]);
  });

  test('is shared as Rev 1 after a change', async () => {
    await changePriceAndSign(300);
    await actions.share(formId);
    expect(phone.shared.map(({ name }) => name)).toEqual(['WO-0001.pdf', 'WO-0001 Rev 1.pdf']);
  });

  test('has the bytes of each shared revision in History', async () => {
    await changePriceAndSign(300);
    expect(await readCopies(await actions.share(formId))).toEqual([
      phone.shared[0].bytes,
      phone.shared[1].bytes,
    ]);
  });

  test('becomes Sent when the copy is confirmed', async () => {
    expect((await actions.resolveCopy(formId, 'confirmed')).status).toBe('sent');
  });

  test('does not become Sent if it changed before the copy was confirmed', async () => {
    await changePriceAndSign(300);
    const form = await actions.resolveCopy(formId, 'confirmed');
    expect([form.status, listCopyStates(form)]).toEqual(['signed', ['confirmed']]);
  });

  test('keeps its pending copy when a later composer is cancelled', async () => {
    phone.mailResult = 'cancelled';
    const form = await actions.send(formId);
    expect(form.sentCopies).toMatchObject([{ attempts: [{ channel: 'share', state: 'pending' }] }]);
    expect(await readCopies(form)).toEqual([phone.shared[0].bytes]);
  });

  test('has its revision freed by "Not sent"', async () => {
    await actions.resolveCopy(formId, 'withdrawn');
    expect((await changePriceAndSign(300)).revision).toBe(0);
  });

  test('keeps the file in History after "Not sent"', async () => {
    expect(await readCopies(await actions.resolveCopy(formId, 'withdrawn'))).toEqual([
      phone.shared[0].bytes,
    ]);
  });
});

test('"Mark as sent" records the shared bytes, even after the job number changed', async () => {
  const { id, projectId } = await actions.start('transmittal');
  await actions.share(id);
  await services(saveProjectToken).change(projectId, { jobNumber: '9001' });
  expect(await readCopies(await actions.resolveCopy(id, 'confirmed'))).toEqual([
    phone.shared[0].bytes,
  ]);
});

test('a kill while the composer is open leaves a pending copy', async () => {
  const restartedPhone = await new Promise(resolve => {
    phone.ports.mail.compose = () => {
      resolve(testPhone({ values: phone.values, stored: phone.stored }));
      return new Promise(() => {});
    };
    actions.send(formId);
  });
  const form = await launchTestApp(restartedPhone).core.formStore.get(formId);
  expect(listCopyStates(form)).toEqual(['pending']);
  expect(await restartedPhone.files.exists(form.sentCopies[0].pdfUri)).toBe(true);
});

test('clearing the cache while the composer is open loses no copy', async () => {
  const { compose } = phone.ports.mail;
  phone.ports.mail.compose = async draft => {
    await phone.files.remove('tmp');
    return compose(draft);
  };
  expect(await readCopies(await actions.send(formId))).toEqual([phone.mailed[0].bytes]);
});

describe('an e-mail that was saved as a draft', () => {
  let form;

  beforeEach(async () => {
    phone.mailResult = 'saved';
    form = await actions.send(formId);
  });

  test('leaves the form Signed, with a pending copy', () => {
    expect([form.status, listCopyStates(form)]).toEqual(['signed', ['pending']]);
  });

  test('has its PDF in History', async () => {
    expect(await readCopies(form)).toEqual([phone.mailed[0].bytes]);
  });

  test('keeps its revision from going to other content', async () => {
    expect((await changePriceAndSign(300)).revision).toBe(1);
  });
});

test('a cancelled composer leaves no copy and no file', async () => {
  phone.mailResult = 'cancelled';
  expect(await actions.send(formId)).toMatchObject({ status: 'signed', sentCopies: [] });
  expect(await phone.files.exists(phone.mailed[0].attachmentUri)).toBe(false);
});

test('a cancelled composer does not withdraw an earlier e-mail of the same copy', async () => {
  const { sentCopies } = await actions.send(formId);
  phone.mailResult = 'cancelled';
  expect(await actions.send(formId)).toMatchObject({ status: 'sent', sentCopies });
});

test('the composer does not open unless the copy is stored', async () => {
  phone.beforeWrite = write => {
    if (write.includes('sent/')) {
      throw new Error('ENOSPC');
    }
  };
  await expect(actions.send(formId)).rejects.toThrow('ENOSPC');
  expect(phone.mailed).toEqual([]);
});
