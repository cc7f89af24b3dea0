import { unzipSync } from 'fflate';
import { exportForms } from '../../../../../test/exportActions';
import { getLastPageText, launchTestApp } from '../../../../../test/launchTestApp';
import { createPriceActions } from '../../../../../test/priceActions';

import { CancelledError } from '../../../../domain/errors';

let phone, core, services, actions;

beforeEach(() => {
  ({ phone, core, services, actions } = launchTestApp());
});

const readZipEntries = () => unzipSync(phone.shared.at(-1).bytes);

test('an export holds no price list', async () => {
  await createPriceActions({ phone, services }).addPrice('Backdraft damper');
  await exportForms(services, [(await actions.start('workOrder', { jobDesc: 'Belts' })).id]);

  const entries = readZipEntries();
  expect(Object.keys(entries).sort()).toEqual([expect.stringMatching(/\.pdf$/), 'Index.csv']);
  expect(Buffer.concat(Object.values(entries)).includes('Backdraft damper')).toBe(false);
});

test.each([false, true])(
  'with showPrices=%s, a ticket’s total is exported alike',
  async showPrices => {
    const labour = [{ desc: 'Fitter', hours: 2, rate: 96.35 }];
    const { id } = await actions.start('workOrder', { kind: 'ticket', labour, showPrices });
    await exportForms(services, [id]);

    const texts = [Buffer.from(readZipEntries()['Index.csv']).toString(), getLastPageText(phone)];
    expect(texts.map(text => text.includes('192.70'))).toEqual([showPrices, showPrices]);
  },
);

describe('a draft Daily Report', () => {
  let reportId;

  beforeEach(async () => {
    const { projectId } = await actions.start('rfi', { subject: 'Beam clash' });
    reportId = (await actions.start('dailyReport', {}, projectId)).id;
    await exportForms(services, [reportId]);
  });

  test('is exported with the day’s other forms', () => {
    expect(getLastPageText(phone)).toContain('RFI-0001');
  });

  test('is e-mailed afterwards under the exported revision', async () => {
    expect(await actions.send(reportId)).toMatchObject({ status: 'sent', revision: 0 });
  });
});

describe('the first PDF of a phone in Spanish', () => {
  let formId;

  beforeEach(async () => {
    await core.locales.setScreenLanguage('es');
    formId = (await actions.start('rfi', { subject: 'Beam clash' })).id;
  });

  test('is exported in the language that the user chooses', async () => {
    await exportForms(services, [formId], { chooseCompanyLanguage: async () => 'es' });
    expect(getLastPageText(phone)).toContain('Página 1');
  });

  test('is not exported if that question is cancelled', async () => {
    await expect(
      exportForms(services, [formId], { chooseCompanyLanguage: async () => undefined }),
    ).rejects.toThrow(CancelledError);
    expect(phone.shared).toEqual([]);
  });
});
