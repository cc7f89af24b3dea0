import { launchApp, storeFormCopies } from './support/launchApp';

/** 600 pen strokes of 100 points each, about 550 kB as JSON. */
const denseSketch = Array.from({ length: 600 }, (_, strokeIndex) => ({
  kind: 'pen',
  colour: 'black',
  points: Array.from(
    { length: 100 },
    (_point, index) => `${index * 3}.5,${strokeIndex % 440}`,
  ).join(' '),
}));

test('500 forms, 20 with dense sketches, all open after a restart', async () => {
  const { phone, formStore, actions } = launchApp();
  const workOrder = await actions.start('workOrder', {
    jobDesc: 'Replace fan motor. '.repeat(200),
  });
  const order = await actions.start('order', { sketchStrokes: denseSketch });
  const expectedForms = [
    workOrder,
    order,
    ...(await storeFormCopies(formStore, workOrder, 479)),
    ...(await storeFormCopies(formStore, order, 19)),
  ];

  const restarted = launchApp(phone).formStore;

  expect(await restarted.allRows()).toHaveLength(500);
  expect(await Promise.all(expectedForms.map(form => restarted.get(form.id)))).toEqual(
    expectedForms,
  );
});

test('the index of more than 500 forms is rebuilt within the limit on keys per read', async () => {
  const { phone, formStore, actions } = launchApp();
  await storeFormCopies(formStore, await actions.start('workOrder'), 600);

  phone.values.delete('forms');

  expect(await launchApp(phone).formStore.allRows()).toHaveLength(601);
});

test('a full index page of forms with the longest titles stays under 250 kB', async () => {
  const { phone, formStore, actions } = launchApp();

  await storeFormCopies(
    formStore,
    await actions.start('workOrder', { jobDesc: '🔧'.repeat(2000) }),
    249,
  );

  expect(Buffer.byteLength(phone.values.get('forms/page/1'))).toBeLessThan(250_000);
});
