import { readPdf } from '../../e2e/support/readPdf';
import { createForm, setCompany, signPad, zigzag } from './support/steps';
import { expect, test } from './support/test';

// These tours set languages themselves, and use the names that are displayed.
test.use({ screenLanguage: null });

test('a form is filled in in Spanish, signed in French and e-mailed in English', async ({
  launch,
}) => {
  const app = await launch({ locale: 'es-US' });
  await app.tap('Nuevo formulario');
  await app.fill({ 'Nombre del proyecto': 'Clínica Norte' });
  await app.tap('Análisis de riesgos');
  await app.fill({ Tarea: 'Colgar ducto' });
  await app.tap('Elegir peligros');
  await app.tap('Escalera');
  await app.tap('Listo');
  await app.tap('Riesgo del peligro 1');
  await app.tap('Alto');
  await app.tap('Casco');
  expect(app.getValue('Descripción del peligro 1')).toBe('Escalera');

  await app.tap('Firmas');
  await app.tap('Français');
  await app.tap('Lire');
  expect(app.getScreenText()).toMatch(
    /Colgar ducto.*Échelle.*Élevé.*L’inspecter avant usage.*Casque de sécurité\sOui/s,
  );
  await app.tap('Retour');
  await app.fill({ 'Nom du signataire': 'Luc Tremblay' });
  await app.draw('Zone de signature', zigzag);
  await app.tap('Terminé');

  await app.tap('Enviar');
  await app.tap('Ahora no');
  await app.tap('English');
  if (!app.device.isIos) {
    expect(app.host.alerts.current.title).toBe('¿Lo envió?');
    await app.answerAlert('Sí');
  }

  const [mail] = [...app.device.mails, ...app.device.shares];
  expect(mail.subject).toBe('Hazard Assessment HA-0001 – Clínica Norte');
  expect((await readPdf(mail.attachments[0].bytes)).text).toMatch(
    /Colgar ducto.*Ladder High Inspect before use and secure it.*Luc Tremblay.*Signed in French/,
  );
  expect(app.listNames()).toContain('Enviado');
});

test('the language chosen in Settings applies at once and after a restart', async ({
  app,
  relaunch,
}) => {
  await app.tap('Settings', 'tab');
  await app.tap('Language');
  await app.tap('English (US)');
  await app.tap('Back');
  await app.tap('Tax and currency');
  expect(app.getScreenText()).toContain('Applies to labor');

  const restarted = await relaunch(app, { locale: 'fr-CA' });
  await createForm(restarted, 'Work Order');
  expect(restarted.listNames('button')).toContain('Add labor');
});

test('the pad remembers each person’s language', async ({ app }) => {
  await createForm(app, 'Tool Box Meeting');
  await app.fill({ Topic: 'Ladder safety' });
  for (const [index, name] of ['Ana Silva', 'Ben Okafor'].entries()) {
    await app.tap('Add attendee');
    await app.fill({ [`Attendee ${index + 1} name`]: name });
  }
  await app.tap('Signatures');
  await app.tap('Español');
  await app.draw('Área de firma', zigzag);
  await app.tap('Listo');
  expect(app.getValue('Signer name')).toBe('Ben Okafor');
  await app.tap('Stop signing');

  await app.tap('More');
  await app.tap('Duplicate');
  await app.tap('Signatures');

  expect(app.getValue('Nombre del firmante')).toBe('Ana Silva');
});

test('the pad’s dialogs are in the signer’s language', async ({ app }) => {
  await createForm(app, 'Work Order');
  await app.fill({ 'Job description': 'Replace belts' });
  await app.tap('Signatures');
  await signPad(app);
  await app.tap('Signatures');
  await app.draw('Signature pad', zigzag);
  await app.tap('Français');

  await app.tap('Terminé');

  expect(app.listNames('button')).toEqual(['Remplacer', 'Annuler']);
});

test('one form’s PDF language is changed under More', async ({ app }) => {
  await setCompany(app);
  await createForm(app, 'RFI');
  await app.fill({ Subject: 'Duct clash' });
  await app.tap('More');
  await app.tap('PDF language');
  await app.tap('Français');
  await app.tap('More');
  await app.tap('Share');

  const { text } = await readPdf(app.device.shares[0].attachments[0].bytes);
  expect(text).toMatch(/Demande d’information.*Duct clash.*Page 1 de 1/);
});

test('a quantity of 1,375 on a German phone prints as 1,375', async ({ launch }) => {
  const app = await launch({ locale: 'de-DE' });
  await setCompany(app);
  await createForm(app, 'Work Order');
  await app.tap('Add item');
  await app.fill({ 'Item 1 quantity': '1,375', 'Item 1 rate': '1.000' });
  await app.tap('More');
  await app.tap('Share');

  expect(app.getValue('Item 1 quantity')).toBe('1,375');
  expect((await readPdf(app.device.shares[0].attachments[0].bytes)).text).toContain(
    '1,375 1.000,00 $ 1.375,00 $',
  );
});

test('Word’s bullets become real ones as they are pasted', async ({ app }) => {
  await createForm(app, 'RFI');

  await app.fill({ Question: '\uf0b7 Drop the duct\n\uf0a7 Move the beam' });

  expect(app.getValue('Question')).toBe('• Drop the duct\n• Move the beam');
});
