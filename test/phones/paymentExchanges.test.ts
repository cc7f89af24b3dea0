import fc from 'fast-check';
import { formPaymentsToken } from '../../src/features/billing/application/FormPaymentsUseCase';
import { deleteFormToken } from '../../src/features/forms/application/DeleteFormUseCase';
import { voidFormToken } from '../../src/features/forms/application/VoidFormUseCase';
import { createBillingActions } from '../billingActions';
import { createCompanyPhones } from './support/createCompanyPhones';
import { createFormOperation } from './support/createFormOperation';
import { readStoredForms } from './support/evidence';

const stepsPerRun = 40;

const isInvoice = form => form.data.kind === 'invoice';
const getSourceId = invoice => invoice.data.sources[0].formId;

/** Sorted, with one entry for each time that the phone counts a payment. */
const listReferences = ({ phone }) =>
  readStoredForms(phone)
    .flatMap(({ data }) => data.payments.map(({ reference }) => reference))
    .sort();

/** None of these may change which payments a phone counts. */
const moveOperations = [
  createFormOperation(
    form => !isInvoice(form),
    (form, { device }) => createBillingActions(device.services).startInvoice([form.id]),
  ),
  createFormOperation(isInvoice, (form, { device }) =>
    device.services(voidFormToken).execute(form.id, true, getSourceId(form)),
  ),
  createFormOperation(isInvoice, (form, { device }) =>
    device.services(deleteFormToken).execute(form.id, getSourceId(form)),
  ),
  createFormOperation(isInvoice, (form, { device }) => device.setVoid(form.id, !form.voidedOn)),
];

const createBackup = async device => ({
  zip: await device.createBackup(),
  references: listReferences(device),
});

/** The mounted app reconciles after a restore. */
async function restoreAndVerify(device, { zip, references }) {
  const expectedReferences = [...new Set([...listReferences(device), ...references])].sort();
  await device.restoreBackup(zip);
  await device.services(formPaymentsToken).reconcilePayments();
  expect(listReferences(device)).toEqual(expectedReferences);
}

async function runExchanges(choices) {
  const pick = items => items[choices.next().value % items.length];
  const devices = await createCompanyPhones();
  await devices[0].start('workOrder', { kind: 'quote' });
  const backups = [await createBackup(devices[0])];
  for (const device of devices) {
    await restoreAndVerify(device, backups[0]);
  }

  for (let index = 0; index < stepsPerRun; index++) {
    const device = pick(devices);
    const forms = readStoredForms(device.phone);
    const step = pick(['pay', 'move', 'move', 'restore', 'restore']);
    if (step === 'pay') {
      await createBillingActions(device.services).addPayment(pick(forms).id, 25, {
        reference: `R${index}`,
      });
    } else if (step === 'move') {
      const expectedReferences = listReferences(device);
      await pick(moveOperations)({ device, forms, pick });
      expect(listReferences(device)).toEqual(expectedReferences);
    } else {
      backups.push(await createBackup(pick(devices)));
      await restoreAndVerify(device, pick([backups.at(-1), pick(backups)]));
    }
  }
}

test('three phones that bill, void, delete and restore count each payment exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(fc.infiniteStream(fc.nat(), { noHistory: true }), runExchanges),
    {
      seed: 20270109,
      numRuns: 15,
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    },
  );
}, 120_000);
