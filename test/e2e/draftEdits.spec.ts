import { expect, test } from './support/app';
import { addCrew } from './support/crew';
import { expectEditorToBeStored, expectValues } from './support/editorState';
import { imageFile } from './support/pictures';

test('rows keep their own values after a removal and an addition', async ({ app }) => {
  await app.newForm('Work Order');
  for (const [index, description] of ['Belt', 'Motor', 'Filter'].entries()) {
    const row = `Item ${index + 1}`;
    await app.tap('Add item');
    await app.fill({
      [`${row} description`]: description,
      [`${row} quantity`]: `${index + 1} 1/3`,
    });
  }
  await app.tap('Back');
  await app.openForm('WO-0001');

  await app.tap('Remove item 1');
  await app.tap('Remove');
  await expect(app.field('Item 3 description')).toBeHidden();
  await app.tap('Add item');
  await app.fill({ 'Item 2 rate': '30', 'Item 3 description': 'Pulley' });

  await expectValues(app, /^Item \d description/, ['Motor', 'Filter', 'Pulley']);
  await expectValues(app, /^Item \d quantity/, ['2-1/3', '3-1/3', '']);
  await expect(app.byId('total')).toHaveText('$100.00');
  await expectEditorToBeStored(app);
});

test('captions follow their photos through a move, a removal and an addition', async ({ app }) => {
  const photo = imageFile('site.jpg', 200, 150, '#00a000');
  await app.newForm('RFI');
  await app.upload('From library', [photo, photo, photo]);
  await app.fill({
    'Photo 1 caption': 'North',
    'Photo 2 caption': 'East',
    'Photo 3 caption': 'South',
  });

  await app.tap('Move photo 3 up');
  await expectValues(app, /caption$/, ['North', 'South', 'East']);
  await app.tap('Remove photo 1');
  await app.tap('Remove');
  await expectValues(app, /caption$/, ['South', 'East']);
  await app.upload('From library', photo);
  await app.fill({ 'Photo 2 caption': 'East wall' });

  await expectValues(app, /caption$/, ['South', 'East wall', '']);
  await expectEditorToBeStored(app);
});

test('a change of equipment type keeps the readings that were entered', async ({ app }) => {
  await app.newForm('Start-up Report');
  await app.select('Equipment type', 'Rooftop unit');
  await app.fill({ 'Reading 1 value': '207', 'Reading 14 value': '-0.35' });

  await app.select('Equipment type', 'Furnace or unit heater');

  await expect(app.field('Equipment')).toHaveValue('Furnace or unit heater');
  await expect(app.page.locator('input[value="207"], input[value="-0.35"]')).toHaveCount(2);
  await expectEditorToBeStored(app);
});

test('a suggestion fills only the blank cells of its row', async ({ app }) => {
  await app.newForm('Work Order');
  await app.tap('Add item');
  await app.fill({ 'Item 1 description': 'Foil tape', 'Item 1 unit': 'roll', 'Item 1 rate': '9' });
  await app.tap('Back');
  await app.newForm('Work Order');
  await app.tap('Add item');
  await app.fill({ 'Item 1 quantity': '3', 'Item 1 unit': 'box', 'Item 1 description': 'foi' });

  await app.tap(/^Use Foil tape/);

  await expectValues(app, /^Item 1/, ['Foil tape', '3', 'box', '9.00']);
  await expectEditorToBeStored(app);
});

test('a name added on the pad keeps its signature when another row is removed', async ({ app }) => {
  await app.newForm('Tool Box Meeting');
  await app.fill({ Topic: 'Ladder safety' });
  await addCrew(app, 'Attendee', ['Ana Silva', 'Ben Okafor']);
  await app.tap('Signatures');
  await app.sign('Cai Nguyễn');
  await expect(app.field('Signer name')).toHaveValue('Ana Silva');
  await app.tap('Stop signing');

  await app.tap('Remove attendee 1');
  await app.tap('Remove');

  await expect(app.text('1 of 2 signed').last()).toBeVisible();
  await expectValues(app, /^Attendee \d name/, ['Ben Okafor']);
  await expect(app.text('Cai Nguyễn')).toBeVisible();
  await expectEditorToBeStored(app);
});

test('a draft takes the current taxes and currency without losing an edit', async ({ app }) => {
  await app.newForm('Work Order');
  await app.tap('Add item');
  await app.fill({ 'Item 1 description': 'Belt', 'Item 1 quantity': '1' });
  await app.tap('Back');
  await app.setTwoTaxes({ 'Currency symbol': '€' });
  await app.openForm('WO-0001');
  await app.fill({ 'Item 1 rate': '100', 'Tax %': 'abc' });

  await app.tap('Use current taxes');
  await app.tap('Use current currency');

  await expectValues(app, /%$/, ['5', '7']);
  await expect(app.byId('total')).toHaveText('€112.00');
  await expectEditorToBeStored(app);
});
