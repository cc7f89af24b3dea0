import { addendumActions, createAddendum } from '../../../../../../test/addendumActions';
import { startCrewForm } from '../../../../../../test/crewActions';
import { launchTestApp, renderPdfPages, renderPdfText } from '../../../../../../test/launchTestApp';
import { testLocale } from '../../../../../../test/standIns/testLocale';
import { listReviewItems } from '../../../../../domain/services/review';
import { copyFormToken } from '../../../../forms/application/CopyFormUseCase';

const morningHazard = { hazard: 'Ladder', risk: 'low', control: 'Secure it' };
const listSigners = ({ signatures }) =>
  signatures.map(({ signerName, sectionId = 'main' }) => `${signerName}/${sectionId}`);

let app, addenda, morning, confirmLoss;

async function startSignedAssessment(names = ['Ana', 'Ben']) {
  morning = await startCrewForm(app.actions, {
    type: 'hazard',
    names,
    signedCount: names.length,
    data: { task: 'Hang duct', hazards: [morningHazard] },
  });
}

beforeEach(async () => {
  app = launchTestApp();
  addenda = addendumActions(app);
  confirmLoss = jest.fn(async () => true);
  await startSignedAssessment();
});

test('a new addendum keeps the signatures, with no question', async () => {
  const form = await addenda.addAddendum(morning.id, createAddendum('noon'), { confirmLoss });
  expect(form).toMatchObject({ status: 'signed', signatures: morning.signatures, versions: [] });
  expect(confirmLoss).not.toHaveBeenCalled();
});

test('a sent assessment goes out as Rev 1 after an addendum', async () => {
  await app.actions.send(morning.id);
  expect((await addenda.addAddendum(morning.id, createAddendum('noon'))).status).toBe('signed');
  await app.actions.send(morning.id);
  expect(app.phone.mailed[1].attachmentName).toBe('HA-0001 Rev 1.pdf');
});

test('the e-mail names the addendum and counts its risk', async () => {
  await addenda.addAddendum(morning.id, createAddendum('noon'));
  await app.actions.send(morning.id);
  expect(app.phone.mailed[0].body).toMatch(
    /^This assessment has 1 addendum.*Highest risk: High\nAddendum 1: Wasp nest/s,
  );
});

test('the review lists an empty addendum and an unrated hazard in another', async () => {
  await addenda.addAddendum(morning.id, { ...createAddendum('noon'), hazards: [] });
  await addenda.addAddendum(morning.id, {
    ...createAddendum('late'),
    hazards: [{ ...morningHazard, risk: null }],
  });
  const items = listReviewItems(await app.core.sessions.readForm(morning.id));
  expect(items.map(({ message }) => testLocale.t(message))).toEqual([
    'Addendum 1 lists no hazard.',
    'Hazard 1 of addendum 2 has no risk rating.',
  ]);
});

test('signing an addendum stores the wording of its built-in hazards', async () => {
  await addenda.addAddendum(morning.id, createAddendum('noon', { key: 'hazard.noise' }));
  const form = await addenda.signAddendum(morning.id, 'noon', 'Ana');
  expect(form.signedWording['hazard.noise']).toMatchObject({ en: 'Noise', es: 'Ruido' });
});

test('morning signatures that run on to another page do not stand under an addendum’s risk', async () => {
  await startSignedAssessment(Array.from({ length: 30 }, (_, index) => `Person ${index}`));
  await addenda.addAddendum(morning.id, createAddendum('noon'));
  expect(await renderPdfText(app.phone, morning.id)).toMatch(
    /Original assessment[^(]*\(continued\) Signatures for [^(]*?Highest risk: Low/,
  );
});

describe('with an addendum that Ana has signed', () => {
  let signed;

  beforeEach(async () => {
    await addenda.addAddendum(morning.id, createAddendum('noon'));
    signed = await addenda.signAddendum(morning.id, 'noon', 'Ana');
  });

  const editAddendum = () =>
    addenda.editFields(morning.id, { 'data.addenda.0.hazards.0.risk': 'low' }, { confirmLoss });

  test('the PDF prints each part above its own signers and times', async () => {
    expect(await renderPdfText(app.phone, morning.id)).toMatch(
      /Ladder Low.*Original assessment · Workers · 2 of 2 signed Ana Ben.*Addendum 1, added Mar 10, 2027, 12:05.*Wasp nest High.*Addendum 1 · Workers · 1 of 2 signed Not signed Ana Ben.*2027/,
    );
  });

  test('only the addendum’s signature image prints under its hazards', async () => {
    const [page] = (await renderPdfPages(app.phone, morning.id)).slice(-1);
    const hazardTop = page.labels.find(({ text }) => text === 'Wasp nest').y;
    expect(page.images.filter(({ y }) => y > hazardTop).map(({ path }) => path)).toEqual([
      signed.signatures[2].imageUri,
    ]);
  });

  test('the list row counts the slots of both parts', async () => {
    expect(await app.core.formStore.allRows()).toMatchObject([
      { progress: { signedCount: 3, slotCount: 4 } },
    ]);
  });

  test('editing it asks about its own signature, and clears only that', async () => {
    expect((await editAddendum()).signatures).toEqual(morning.signatures);
    expect(listSigners(confirmLoss.mock.calls[0][1])).toEqual(['Ana/noon']);
  });

  test('declining that question changes nothing', async () => {
    confirmLoss.mockResolvedValue(false);
    expect(await editAddendum()).toEqual(signed);
  });

  test('History restores it as it was signed', async () => {
    await editAddendum();
    expect(await app.actions.restoreVersion(morning.id)).toMatchObject({
      data: signed.data,
      signatures: signed.signatures,
    });
  });

  test('editing it leaves another addendum’s signatures', async () => {
    await addenda.addAddendum(morning.id, createAddendum('late'));
    await addenda.signAddendum(morning.id, 'late', 'Ben');
    expect(listSigners(await editAddendum())).toEqual(['Ana/main', 'Ben/main', 'Ben/late']);
  });

  test('removing it asks, and keeps the morning’s signatures', async () => {
    const form = await addenda.editFields(morning.id, { 'data.addenda': [] }, { confirmLoss });
    expect(form.signatures).toEqual(morning.signatures);
    expect(confirmLoss.mock.calls[0][1].reason).toBe('signatureRemoved');
  });

  test('editing the morning’s content clears every signature', async () => {
    expect(await addenda.editFields(morning.id, { 'data.task': 'Set the unit' })).toMatchObject({
      status: 'draft',
      signatures: [],
      versions: [{ signerNames: ['Ana', 'Ben'] }],
    });
  });

  test('removing Ana removes both her signatures', async () => {
    const form = await addenda.editFields(morning.id, {
      'data.workers': signed.data.workers.slice(1),
    });
    expect(listSigners(form)).toEqual(['Ben/main']);
  });

  test('someone who signs only the addendum is not shown as a signer of the morning', async () => {
    await addenda.signAddendum(morning.id, 'noon', 'Zoe');
    expect(await renderPdfText(app.phone, morning.id)).toContain(
      'Original assessment · Workers · 2 of 3 signed',
    );
  });

  test('an addendum’s signature does not stand in for the assessment’s required one', async () => {
    await addenda.editFields(morning.id, { 'data.task': 'Set the unit' });
    await addenda.signAddendum(morning.id, 'noon', 'Ana');
    await app.actions.send(morning.id);
    expect(app.phone.mailed).toEqual([]);
  });

  test('Duplicate makes its hazards ordinary rows', async () => {
    const { data } = await app.services(copyFormToken).duplicateForm(morning.id);
    expect(data).toMatchObject({ hazards: [morningHazard, { hazard: 'Wasp nest' }], addenda: [] });
  });
});
