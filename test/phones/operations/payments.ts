import { createBillingActions } from '../../billingActions';
import { formPaymentsToken } from '../../../src/features/billing/application/FormPaymentsUseCase';
import { createFormOperation } from '../support/createFormOperation';

const isWorkOrder = form => form.type === 'workOrder';

export const weights = { recordPayment: 2 };

export const operations = {
  recordPayment: createFormOperation(isWorkOrder, (form, { device, createText }) =>
    createBillingActions(device.services).addPayment(form.id, 25, { reference: createText() }),
  ),

  removePayment: createFormOperation(
    form => form.data.payments?.length > 1,
    (form, { device, pick }) =>
      device.services(formPaymentsToken).removePayment(form.id, pick(form.data.payments).id),
  ),

  /** Only on a phone with no invoice, so that the forms stay few. */
  startInvoice: createFormOperation(
    form => isWorkOrder(form) && !form.voidedOn,
    (form, { device, forms }) =>
      !forms.some(({ data }) => data.kind === 'invoice') &&
      createBillingActions(device.services).startInvoice([form.id]),
  ),
};
