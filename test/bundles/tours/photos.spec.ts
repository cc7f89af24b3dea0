import { createForm, zigzag } from './support/steps';
import { expect, test } from './support/test';

test('photos come from the camera and the library', async ({ app }) => {
  await createForm(app, 'RFI');
  await app.tap('Add photo');
  app.device.user.pickedPhotos = [
    { format: 'jpg', width: 3024, height: 4032 },
    { format: 'png', width: 1170, height: 2532 },
  ];
  await app.tap('From library');

  expect(app.listNames('textbox').filter(name => /^Photo \d caption$/.test(name))).toHaveLength(3);
  expect(app.hasElement(/is missing$/)).toBe(false);
});

test('a photo is marked up', async ({ app }) => {
  await createForm(app, 'RFI');
  await app.tap('Add photo');
  await app.tap('View photo 1');
  await app.tap('Mark up');
  await app.draw(/photo/i, zigzag);

  expect(app.getElement('Undo', 'button').props.accessibilityState?.disabled).toBeFalsy();
  await app.tap('Done');
});

test('a denied camera offers Open Settings', async ({ app }) => {
  app.device.user.cameraPermission = 'blocked';
  await createForm(app, 'RFI');
  await app.tap('Add photo');

  expect(app.listNames('button')).toContain('Open Settings');
  expect(app.device.photoPickerLaunches).toEqual([]);
});
