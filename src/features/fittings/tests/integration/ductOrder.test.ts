import { acceptingPrompts } from '../../../../../dev/standIns/acceptingPrompts';
import { createFrozenPhone, listFrozenRecords } from '../../../../../test/fixtures/frozenFixtures';
import { launchTestApp, renderPdfText } from '../../../../../test/launchTestApp';
import { serializeCanonically } from '../../../../domain/services/digest';
import { sharePieceListToken } from '../../application/SharePieceListUseCase';
import { createFitting } from '../../domain/Fitting';

const duct = createFitting('straightDuct', {
  widthIn: 24,
  heightIn: 12,
  lengthIn: 59,
  gauge: '24',
  tag: '=D1',
});

async function startOrder(fittings) {
  const app = launchTestApp();
  const { id } = await app.actions.start('order', {
    fittings,
    material: { key: 'material.galvanized' },
  });
  const share = jest.spyOn(app.core.shareSheet, 'share');
  const sharePieceList = (prompts = {}) =>
    app.services(sharePieceListToken).execute(id, { ...acceptingPrompts, ...prompts });
  return { ...app, id, share, sharePieceList };
}

test('sending stops at an elbow with a quantity and no diameter', async () => {
  const { actions, phone, id } = await startOrder([duct, createFitting('roundElbow', { qty: 4 })]);
  const showField = jest.fn();

  await actions.send(id, { showField });

  expect(showField).toHaveBeenCalledWith(id, 'data.fittings.1.widthIn');
  expect(phone.mailed).toEqual([]);
});

test('an order of five fittings starts with its piece list', async () => {
  const { phone, id } = await startOrder(Array(5).fill(duct));

  expect(await renderPdfText(phone, id)).toMatch(
    /Piece list.*Total 5 147\.50 170\.5.*without seams or waste.*HVAC fittings/,
  );
});

describe('the piece list as CSV', () => {
  test('has a line for each fitting, in which a tag stays text', async () => {
    const { phone, share, sharePieceList } = await startOrder([duct]);

    await sharePieceList();

    const [[{ name, path }]] = share.mock.calls;
    expect(name).toMatch(/^ORD-0001.Piece.list\.csv$/);
    expect((await phone.files.readText(path)).split('\r\n')[1]).toBe(
      `"1","'=D1","Straight duct","24 × 12, length 59","24","shop standard","1",29.50,34.10,"Galvanized","none",,,`,
    );
  });

  test('is not shared while a field is invalid', async () => {
    const { share, sharePieceList } = await startOrder([{ ...duct, heightIn: null }]);

    await sharePieceList({ showField: () => {} });

    expect(share).not.toHaveBeenCalled();
  });

  test('is not shared if the review is declined', async () => {
    const { share, sharePieceList } = await startOrder([{ ...duct, widthIn: 150 }]);

    await sharePieceList({ confirmReview: async () => false });

    expect(share).not.toHaveBeenCalled();
  });

  test('is refused for a void order', async () => {
    const { actions, id, sharePieceList } = await startOrder([duct]);
    await actions.setVoid(id);

    await expect(sharePieceList()).rejects.toThrow('void');
  });
});

describe('a format 1 order', () => {
  const order = listFrozenRecords(1, 'form/').find(({ type }) => type === 'order');

  test('gains no direction or other value in its fittings', async () => {
    const { core } = launchTestApp(await createFrozenPhone(1));

    const { data } = await core.formStore.get(order.id);

    expect(serializeCanonically(data.fittings)).toBe(serializeCanonically(order.data.fittings));
  });

  test('gains no piece list', async () => {
    const phone = await createFrozenPhone(1);
    const data = { ...order.data, fittings: [...order.data.fittings, ...order.data.fittings] };
    phone.values.set(`form/${order.id}`, JSON.stringify({ version: 1, value: { ...order, data } }));

    const text = await renderPdfText(phone, order.id);

    expect(text).toContain('8. Round elbow');
    expect(text).not.toContain('Piece list');
  });
});
