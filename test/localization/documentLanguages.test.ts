import { coreToken } from '../../dev/coreToken';
import { acceptingPrompts } from '../../dev/standIns/acceptingPrompts';
import { getRevisionDigest } from '../../src/domain/services/formParts';
import { documentLanguageToken } from '../../src/features/delivery/application/DocumentLanguageUseCase';
import { copyFormToken } from '../../src/features/forms/application/CopyFormUseCase';
import { shareRegisterToken } from '../../src/features/projects/application/ShareRegisterUseCase';
import { createBackup, restoreBackup } from '../backupActions';
import { createBillingActions } from '../billingActions';
import { launchTestApp, renderPdfPages, renderPdfText } from '../launchTestApp';

function launchInLocale(languageTag) {
  const app = launchTestApp();
  app.phone.setLocale(languageTag);
  return app;
}

const changeFormLanguage = ({ services }, formId, language) =>
  services(documentLanguageToken).changeFormLanguage(formId, {
    ...acceptingPrompts,
    chooseFormLanguage: async () => language,
  });

const ladderRow = {
  hazard: { key: 'hazard.ladder' },
  risk: 'high',
  control: { key: 'control.ladder' },
};

describe('the first PDF', () => {
  test('asks for its language once on a Spanish phone', async () => {
    const { phone, actions } = launchInLocale('es-US');
    const chooseCompanyLanguage = jest.fn(async () => 'fr');

    await actions.send((await actions.start('transmittal')).id, { chooseCompanyLanguage });
    await actions.send((await actions.start('transmittal')).id, { chooseCompanyLanguage });

    expect(chooseCompanyLanguage.mock.calls).toEqual([['es']]);
    expect(phone.mailed.map(({ subject }) => subject)).toEqual([
      'Bordereau d’envoi TR-0001 – Harbour View',
      'Bordereau d’envoi TR-0002 – Harbour View',
    ]);
  });

  test('does not ask on an English phone', async () => {
    const { actions } = launchInLocale('en-US');
    const chooseCompanyLanguage = jest.fn();

    await actions.send((await actions.start('transmittal')).id, { chooseCompanyLanguage });

    expect(chooseCompanyLanguage).not.toHaveBeenCalled();
  });

  test('is not shared if the question is cancelled', async () => {
    const { phone, actions } = launchInLocale('fr-CA');

    await actions.share((await actions.start('transmittal')).id, {
      chooseCompanyLanguage: async () => undefined,
    });

    expect(phone.shared).toEqual([]);
  });
});

test.each([
  ['the company', { company: 'es', project: null, form: null }, 'Nota de envío'],
  [
    'the project before the company',
    { company: 'es', project: 'fr', form: null },
    'Bordereau d’envoi',
  ],
  ['the form before the project', { company: 'es', project: 'fr', form: 'en' }, 'Transmittal'],
])('a PDF takes its language from %s', async (_name, languages, expectedTitle) => {
  const { phone, actions } = launchTestApp();
  await actions.saveCompany({ language: languages.company });
  const project = await actions.addProject({ language: languages.project });
  const form = await actions.start('transmittal', {}, project.id);
  await actions.edit(form.id, {}, { language: languages.form });

  expect(await renderPdfText(phone, form.id)).toContain(expectedTitle);
});

describe('changing the language of a sent form', () => {
  let app;
  let form;

  beforeEach(async () => {
    app = launchTestApp();
    form = await app.actions.start('hazard', { hazards: [ladderRow] });
    await app.actions.sign(form.id);
    form = await app.actions.send(form.id);
  });

  test('keeps its status, signatures and revision digest', async () => {
    await changeFormLanguage(app, form.id, 'fr');

    const opened = await app.core.sessions.readForm(form.id);
    expect(opened.form).toMatchObject({ status: 'sent', signatures: form.signatures });
    expect(getRevisionDigest(opened)).toBe(form.sentCopies[0].revisionDigest);
  });

  test('makes a new, dated copy under the same revision', async () => {
    await changeFormLanguage(app, form.id, 'fr');

    const { sentCopies } = await app.actions.send(form.id);

    expect(sentCopies.map(({ revision }) => revision)).toEqual([0, 0]);
    expect(app.phone.painted.at(-1).labels.map(({ text }) => text)).toContain(
      'En date du 10 mars 2027',
    );
  });
});

test.each([
  ['a duplicate', (services, id) => services(copyFormToken).duplicateForm(id)],
  ['an invoice', (services, id) => createBillingActions(services).startInvoice([id])],
])('%s keeps the language of its source', async (_name, createCopy) => {
  const { services, actions } = launchTestApp();
  const { id } = await actions.start('workOrder');
  await actions.edit(id, {}, { language: 'fr' });

  expect((await createCopy(services, id)).language).toBe('fr');
});

describe('signed wording', () => {
  test('is stored in every language by the first signature', async () => {
    const { actions } = launchTestApp();
    const { id } = await actions.start('toolbox', { topic: { key: 'hazard.silica' } });

    expect((await actions.sign(id)).signedWording).toEqual({
      'hazard.silica': {
        en: 'Silica or fibreglass',
        'en-US': 'Silica or fiberglass',
        es: 'Sílice o fibra de vidrio',
        fr: 'Silice ou fibre de verre',
      },
    });
  });

  test('wins over a reworded catalogue, also after a later signature', async () => {
    const { phone, core, actions } = launchTestApp();
    const { id } = await actions.start('toolbox', { topic: { key: 'hazard.ladder' } });
    await actions.sign(id, 'Ana Silva');
    await core.formStore.update(id, form => ({
      ...form,
      signedWording: { 'hazard.ladder': { en: 'Stepladder use' } },
    }));

    await actions.sign(id, 'Ben Okafor');

    expect(await renderPdfText(phone, id)).toContain('Topic Stepladder use');
  });

  test('is dropped with the signatures', async () => {
    const { actions } = launchTestApp();
    const { id } = await actions.start('hazard', { hazards: [ladderRow] });
    await actions.sign(id);

    expect((await actions.edit(id, { task: 'Hang duct' })).signedWording).toEqual({});
  });
});

describe('regional formats', () => {
  const items = [{ desc: 'Liner', qty: 1.375, unit: { key: 'unit.squareFoot' }, rate: 1839.6 }];

  test.each([
    ['en-US', null, '1.375 sq ft $1,839.60 $2,529.45'],
    ['fr-CA', 'fr', '1,375 pi² 1 839,60 $ 2 529,45 $'],
    ['de-DE', null, '1,375 sq ft 1.839,60 $ 2.529,45 $'],
  ])(
    'a line on a %s phone, with PDFs in %s, prints as %s',
    async (languageTag, language, expectedText) => {
      const { phone, actions } = launchInLocale(languageTag);
      await actions.saveCompany({ language });
      const { id } = await actions.start('workOrder', { items });

      expect((await renderPdfText(phone, id)).replaceAll('\u00a0', ' ')).toContain(expectedText);
    },
  );

  test('an English PDF from a Spanish phone in the US has US spelling', async () => {
    const { phone, actions } = launchInLocale('es-US');
    await actions.saveCompany({ language: 'en' });
    const { id } = await actions.start('workOrder', { labour: [{ desc: '', hours: 1, rate: 90 }] });

    expect(await renderPdfText(phone, id)).toContain('Labor Description');
  });

  test.each([
    ['en-US', null, 612],
    ['de-DE', null, 595.28],
    ['de-DE', 'letter', 612],
  ])(
    'a %s phone with stored paper %s prints pages %d pt wide',
    async (languageTag, paper, expectedWidth) => {
      const { phone, actions } = launchInLocale(languageTag);
      await actions.saveCompany({ paper });

      const [page] = await renderPdfPages(phone, (await actions.start('rfi')).id);

      expect(page.width).toBe(expectedWidth);
    },
  );
});

test('the register has the headings and built-in titles of its project’s language', async () => {
  const { phone, services, actions } = launchTestApp();
  const project = await actions.addProject({ language: 'es' });
  await actions.start('toolbox', { topic: { key: 'hazard.ladder' } }, project.id);

  await services(shareRegisterToken).execute(project.id);

  expect(Buffer.from(phone.shared[0].bytes).toString()).toMatch(
    /"Número","Revisión".*"Charla de seguridad".*"Escalera","Borrador"/s,
  );
});

test('a backup does not carry the screens’ language', async () => {
  const source = launchTestApp();
  await source.core.locales.setScreenLanguage('fr');
  await source.actions.saveCompany({ name: 'Northline' });
  const target = launchTestApp();

  await restoreBackup(
    target.phone,
    target.services,
    await createBackup(source.phone, source.services),
  );

  expect(await target.phone.launch()(coreToken).locales.getScreenLanguage()).toBeNull();
});
