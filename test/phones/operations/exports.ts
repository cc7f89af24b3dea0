import { exportForms } from '../../exportActions';
import { createFormOperation } from '../support/createFormOperation';

export const operations = {
  exportForm: createFormOperation(
    () => true,
    (form, { device }) => exportForms(device.services, [form.id]),
  ),
};
