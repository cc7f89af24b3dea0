import { coreToken } from '../../dev/coreToken';
import { screen } from '@testing-library/react-native';
import { createFrozenPhone, listFrozenRecords } from '../fixtures/frozenFixtures';
import { launchTestApp, renderPdfText } from '../launchTestApp';
import { renderApp } from '../renderApp';

const findFrozenForm = number => listFrozenRecords(1, 'form/').find(form => form.number === number);

describe.each([
  ['en-CA', 'Hard hat', 'Furnace or unit heater', 'Signature of Sam Okafor'],
  ['en-US', 'Hard hat', 'Furnace or unit heater', 'Signature of Sam Okafor'],
  ['es-US', 'Casco', 'Calefactor o calentador unitario', 'Firma de Sam Okafor'],
  ['fr-CA', 'Casque de sécurité', 'Fournaise ou aérotherme', 'Signature de Sam Okafor'],
])(
  'on a %s phone, a form signed in format 1',
  (languageTag, ppeName, equipmentName, signatureName) => {
    async function openFrozenForm(number) {
      const phone = await createFrozenPhone(1);
      phone.setLocale(languageTag);
      await phone.launch()(coreToken).formStore.rebuildStaleRows();
      await renderApp(phone).tap(new RegExp(number));
    }

    test('shows its PPE and its signatures', async () => {
      await openFrozenForm('HA-0001');

      expect(await screen.findByLabelText(signatureName)).toBeOnTheScreen();
      expect(screen.getByLabelText(ppeName)).toBeChecked();
    });

    test('shows its equipment type and its signature', async () => {
      await openFrozenForm('SR-0001');

      expect(await screen.findByLabelText(signatureName)).toBeOnTheScreen();
      expect(screen.getByText(equipmentName)).toBeOnTheScreen();
    });
  },
);

test.each([
  ['en', /Sharp metal.*Hard hat.*4 of 4 signed.*Sam Okafor/],
  ['es', /Lámina filosa.*Casco.*4\/4 firmas.*Sam Okafor.*Firmó en inglés/],
  ['fr', /Métal coupant.*Casque de sécurité.*4\/4 signatures.*Sam Okafor.*Signé en anglais/],
])('a hazard assessment signed in format 1 prints in %s', async (language, expectedText) => {
  const { phone, actions } = launchTestApp(await createFrozenPhone(1));
  await actions.saveCompany({ language });

  expect(await renderPdfText(phone, findFrozenForm('HA-0001').id)).toMatch(expectedText);
});

test.each(['en-CA', 'en-US', 'de-DE'])(
  'a copy sent in format 1 is resent byte for byte on a %s phone',
  async languageTag => {
    const { phone, actions } = launchTestApp(await createFrozenPhone(1));
    phone.setLocale(languageTag);
    const { id, sentCopies } = findFrozenForm('TR-0001');

    await actions.send(id);

    expect(phone.mailed[0].bytes).toEqual(await phone.files.readBytes(sentCopies[0].pdfUri));
  },
);

test('a hazard signed in format 1 keeps its spelling on a US phone', async () => {
  const phone = await createFrozenPhone(1);
  phone.setLocale('en-US');
  const { id } = findFrozenForm('HA-0001');
  phone.values.set(
    `form/${id}`,
    phone.values.get(`form/${id}`).replace('Sharp metal', 'Silica or fibreglass'),
  );

  expect(await renderPdfText(phone, id)).toContain('Silica or fibreglass');
});
