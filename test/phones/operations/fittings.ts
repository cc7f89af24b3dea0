import { createFitting } from '../../../src/features/fittings/domain';
import { createFormOperation } from '../support/createFormOperation';

const isOrder = form => form.type === 'order';

export const operations = {
  startOrder: ({ startForm }) => startForm('order'),

  addFitting: createFormOperation(isOrder, (form, { device, createText }) => {
    const fitting = createFitting('roundElbow', { widthIn: 8, tag: createText() });
    return device.edit(form.id, { fittings: [...form.data.fittings, fitting] });
  }),

  changeOrderSettings: createFormOperation(isOrder, (form, { device, pick }) =>
    device.edit(
      form.id,
      pick([{ isMetric: !form.data.isMetric }, { defaultGauge: pick(['22', '24', '26']) }]),
    ),
  ),
};
