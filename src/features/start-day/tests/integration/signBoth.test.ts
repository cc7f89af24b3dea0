import { acceptingPrompts } from '../../../../../dev/standIns/acceptingPrompts';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { injectWriteFault } from '../../../../../test/standIns/faultInjector';
import { sendFormsToken } from '../../../delivery/application/SendFormsUseCase';
import { deleteFormToken } from '../../../forms/application/DeleteFormUseCase';
import { launchNextMorning } from '../morningActions';

async function launchSignedMorning() {
  const app = await launchNextMorning();
  const morning = await app.startDay();
  await app.signBoth(morning, 'Ana');
  return { app, morning };
}

const emailBoth = (app, { assessment, meeting }) =>
  app.services(sendFormsToken).emailForms([assessment.id, meeting.id], acceptingPrompts);

test('each form gets a signature in its own role', async () => {
  const { app, morning } = await launchSignedMorning();
  expect(await app.readForms(morning)).toMatchObject([
    { status: 'signed', signatures: [{ signerName: 'Ana', role: 'worker' }] },
    { status: 'signed', signatures: [{ signerName: 'Ana', role: 'attendee' }] },
  ]);
});

test('deleting the assessment leaves the meeting’s signature image', async () => {
  const { app, morning } = await launchSignedMorning();
  const [, meeting] = await app.readForms(morning);
  await app.services(deleteFormToken).execute(morning.assessment.id);
  expect(await app.phone.files.exists(meeting.signatures[0].imageUri)).toBe(true);
});

test('declining to replace a signature leaves both forms as they were', async () => {
  const app = await launchNextMorning();
  const morning = await app.startDay();
  await app.actions.sign(morning.meeting.id, 'Ana');
  const expectedForms = await app.readForms(morning);
  await app.signBoth(morning, 'Ana', { confirmLoss: async () => false });
  await app.core.sessions.saveChanges();
  expect(await app.readForms(morning)).toEqual(expectedForms);
});

test('a power cut at any write leaves the signature on both forms or on neither', async () => {
  const outcomes = new Set();
  for (let writeIndex = 0, hasFailed = true; hasFailed; writeIndex++) {
    const app = await launchNextMorning({ names: ['Ana'] });
    const morning = await app.startDay();
    const fault = injectWriteFault(app.phone, { writeIndex, isPowerCut: true });
    await app.signBoth(morning, 'Ana').catch(() => undefined);
    hasFailed = Boolean(fault.failedWrite);
    fault.remove();
    const { formStore } = launchTestApp(app.phone).core;
    const forms = await Promise.all(
      [morning.assessment, morning.meeting].map(({ id }) => formStore.get(id)),
    );
    outcomes.add(forms.map(({ signatures }) => signatures.length).join());
  }
  expect([...outcomes]).toEqual(['0,0', '1,1']);
});

test('one e-mail carries both PDFs to the same recipients', async () => {
  const { app, morning } = await launchSignedMorning();
  await emailBoth(app, morning);
  expect(app.phone.mailed).toMatchObject([
    { attachmentName: 'HA-0002.pdf', additionalAttachments: [{ name: 'TB-0001.pdf' }] },
  ]);
});

test('different recipients each get only their own form', async () => {
  const app = await launchNextMorning();
  const [dana, omar] = app.contacts;
  await app.setRecipients({ hazard: [dana.id], toolbox: [omar.id] });
  const morning = await app.startDay();
  await app.signBoth(morning, 'Ana');
  await emailBoth(app, morning);
  expect(app.phone.mailed).toMatchObject([
    { to: [dana.email], attachmentName: 'HA-0002.pdf', additionalAttachments: [] },
    { to: [omar.email], attachmentName: 'TB-0001.pdf', additionalAttachments: [] },
  ]);
});

test('that day’s Daily Report starts with each signer once', async () => {
  const { app } = await launchSignedMorning();
  const { data } = await app.actions.start('dailyReport', {}, app.projectId);
  expect(data.workers).toMatchObject([{ name: 'Ana' }]);
});
