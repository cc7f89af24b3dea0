import { FormCatalog } from '../../../../domain/FormCatalog';
import { defaultExportScope, selectExportRows } from '../../domain/exportScope';

const catalog = new FormCatalog([
  { type: 'rfi' },
  { type: 'hazard', isSafetyForm: true },
  { type: 'incident', isSafetyForm: true, isConfidential: true },
]);
const rows = [
  { id: 'rfi', type: 'rfi', date: '2027-02-01', projectId: 'a', status: 'draft' },
  { id: 'february', type: 'hazard', date: '2027-02-28', projectId: 'a', status: 'signed' },
  { id: 'march', type: 'hazard', date: '2027-03-01', projectId: 'b', status: 'sent' },
  { id: 'incident', type: 'incident', date: '2027-02-10', projectId: 'a', status: 'sent' },
];

test.each([
  ['the default leaves out only a confidential form', {}, ['rfi', 'february', 'march']],
  ['Safety leaves out a confidential form', { types: 'safety' }, ['february', 'march']],
  [
    'a ticked confidential type is included',
    { types: [], confidentialTypes: ['incident'] },
    ['incident'],
  ],
  ['Last month has its first and last day', { dates: 'lastMonth' }, ['rfi', 'february']],
  ['chosen types', { types: ['rfi'] }, ['rfi']],
  ['chosen projects', { projectIds: ['b'] }, ['march']],
  ['no drafts', { includesDrafts: false }, ['february', 'march']],
])('%s', (_description, change, expectedIds) => {
  const selectedRows = selectExportRows(
    rows,
    { ...defaultExportScope, ...change },
    catalog,
    '2027-03-31',
  );
  expect(selectedRows.map(row => row.id)).toEqual(expectedIds);
});
