import { deleteFormToken } from '../../src/features/forms/application/DeleteFormUseCase';
import { resolveMergeToken } from '../../src/features/forms/application/ResolveMergeUseCase';
import { voidFormToken } from '../../src/features/forms/application/VoidFormUseCase';
import { startDayToken } from '../../src/features/start-day/application/StartDayUseCase';
import { createBillingActions } from '../billingActions';
import { exportForms } from '../exportActions';
import { readVerifiedState } from './support/invariants';
import { advanceDays, clonePhone, launchApp } from './support/launchApp';
import { runOperation } from './support/operations';

async function createPaidSource({ actions, services }) {
  const items = [{ desc: 'Damper', qty: 1, unit: '', rate: 100 }];
  const { id } = await actions.sign((await actions.start('workOrder', { items })).id);
  await createBillingActions(services).addPayment(id, 40);
  return id;
}

async function createInvoice(app) {
  const sourceId = await createPaidSource(app);
  const invoice = await createBillingActions(app.services).startInvoice([sourceId]);
  return { sourceId, invoiceId: invoice.id };
}

/** Each stores its records, and returns one step that writes several of them. */
const scenarios = {
  async 'creating an invoice'(app) {
    const sourceId = await createPaidSource(app);
    return services => createBillingActions(services).startInvoice([sourceId]);
  },
  async 'voiding a paid invoice'(app) {
    const { sourceId, invoiceId } = await createInvoice(app);
    return services => services(voidFormToken).execute(invoiceId, true, sourceId);
  },
  async 'deleting a paid invoice'(app) {
    const { sourceId, invoiceId } = await createInvoice(app);
    return services => services(deleteFormToken).execute(invoiceId, sourceId);
  },
  async 'exporting two forms'({ actions }) {
    const formIds = [(await actions.start('rfi')).id, (await actions.start('rfi')).id];
    // The user declines a partial export, and starts it again.
    const confirmProblems = async ([{ error }]) => Promise.reject(error);
    return services => exportForms(services, formIds, { confirmProblems });
  },
  async 'starting the day'({ actions, phone }) {
    const { projectId } = await actions.start('hazard', { task: 'Set curbs' });
    advanceDays(phone, 1);
    return services => services(startDayToken).execute(projectId);
  },
  async 'renumbering a duplicate'({ actions, formStore }) {
    const form = { ...(await actions.start('rfi')), hasDuplicateNumber: true };
    await formStore.put([form, { ...form, id: 'duplicate' }]);
    return services => services(resolveMergeToken).renumberForm('duplicate');
  },
};

async function readSummary(phone) {
  const { forms } = await readVerifiedState(launchApp(phone));
  return forms.map(({ number, voidedOn, hasDuplicateNumber, data, sentCopies }) => ({
    number,
    voidedOn,
    hasDuplicateNumber,
    paymentAmounts: data.payments?.map(({ amount }) => amount),
    attemptCounts: sentCopies.map(({ attempts }) => attempts.length),
  }));
}

test.each(Object.keys(scenarios))(
  'after a failure of any write of %s, Retry gives the result of an undisturbed run',
  async name => {
    const initialApp = launchApp();
    const runStep = await scenarios[name](initialApp);
    const runOnClone = async fault => {
      const phone = clonePhone(initialApp.phone);
      const operation = app => app.attempt(() => runStep(app.services));
      const { failedWrite } = await runOperation(launchApp(phone), operation, fault);
      return { failedWrite, summary: await readSummary(phone) };
    };
    const expected = await runOnClone();

    for (let writeIndex = 0; ; writeIndex++) {
      const result = await runOnClone({ mode: 'retry', writeIndex });
      expect(result).toEqual({ ...expected, failedWrite: result.failedWrite });
      if (!result.failedWrite) {
        expect(writeIndex).toBeGreaterThan(0);
        return;
      }
    }
  },
);
