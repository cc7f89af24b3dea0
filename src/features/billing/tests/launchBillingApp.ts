import { createBillingActions } from '../../../../test/billingActions';
import { launchTestApp } from '../../../../test/launchTestApp';

export const buildItems = (rate, desc = 'Damper') => [{ desc, qty: 1, unit: 'ea', rate }];

/** A test app with one project. Each form that it starts is addressed to the first contact. */
export async function launchBillingApp() {
  const app = launchTestApp();
  const { actions, phone } = app;
  const project = await actions.addProject();

  async function startDraft(data = {}) {
    const form = await actions.start('workOrder', { items: buildItems(1000), ...data }, project.id);
    return actions.edit(form.id, {}, { to: project.contacts[0] });
  }
  const startSigned = async (data = {}) => actions.sign((await startDraft(data)).id);

  return {
    ...app,
    ...createBillingActions(app.services),
    project,
    startDraft,
    startSigned,
    startSent: async (data = {}) => actions.send((await startSigned(data)).id),
    advanceDays(dayCount) {
      phone.time = new Date(phone.time.getTime() + dayCount * 86_400_000);
    },
  };
}
