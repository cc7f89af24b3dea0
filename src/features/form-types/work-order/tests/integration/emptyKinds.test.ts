import { launchTestApp } from '../../../../../../test/launchTestApp';
import { listReviewItems } from '../../../../../domain/services/review';
import { kindNames } from '../../domain/WorkOrderData';
import { applyKind } from '../../domain/workOrderDefaults';

test.each(Object.keys(kindNames))('the review names an empty form of kind=%s', async kind => {
  const { core, actions } = launchTestApp();
  const company = await actions.saveCompany({ defaultTerms: 'Net 30', quoteNotes: 'No painting' });
  const { id, data } = await actions.start('workOrder');
  await actions.edit(id, applyKind(data, kind, company));

  expect(listReviewItems(await core.sessions.readForm(id))).toMatchObject([{ id: 'empty' }]);
});
