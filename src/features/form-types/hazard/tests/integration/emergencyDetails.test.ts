import { launchTestApp, renderPdfText } from '../../../../../../test/launchTestApp';

const details = {
  musterPoint: 'Gate 2',
  emergencyContact: '604-555-0101',
  nearestHospital: 'Lions Gate',
};

let phone, actions, projectId;

beforeEach(async () => {
  ({ phone, actions } = launchTestApp());
  ({ projectId } = await actions.start('hazard', {
    task: 'Hang duct',
    permits: 'HW-12',
    ...details,
  }));
});

const startAssessment = (data = {}) => actions.start('hazard', data, projectId);

test('a new assessment starts with the last one’s emergency details, and not its permits', async () => {
  expect((await startAssessment()).data).toMatchObject({ ...details, permits: '' });
});

test('another project’s assessment starts blank', async () => {
  expect((await actions.start('hazard')).data.musterPoint).toBe('');
});

test('the last assessment is found after the clock is set back', async () => {
  phone.time = new Date('2020-01-01T12:00:00Z');
  await startAssessment({ task: 'Set the unit', musterPoint: 'Gate 5' });
  expect((await startAssessment()).data.musterPoint).toBe('Gate 5');
});

test('a void assessment is passed over', async () => {
  const { id } = await startAssessment({ task: 'Set the unit', musterPoint: 'Gate 5' });
  await actions.setVoid(id);
  expect((await startAssessment()).data.musterPoint).toBe('Gate 2');
});

test('an assessment with only those details is still reviewed as empty', async () => {
  const confirmReview = jest.fn(async () => false);
  await actions.share((await startAssessment()).id, { confirmReview });
  expect(confirmReview.mock.calls[0][1]).toMatchObject([{ fieldName: 'data.task' }]);
});

test('the PDF prints the permits and the nearest hospital', async () => {
  const { id } = await startAssessment({ permits: 'CS-4' });
  expect(await renderPdfText(phone, id)).toMatch(/Permits.*Nearest hospital.*CS-4.*Lions Gate/);
});
