import { resolveDateRange } from '../../services/dateRange';

test.each([
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['lastQuarter', '2027-03-31', '2026-10-01', '2026-12-31'],
  ['lastQuarter', '2027-07-01', '2027-04-01', '2027-06-30'],
  ['lastYear', '2027-06-15', '2026-01-01', '2026-12-31'],
])('%s on %s runs from %s to %s', (preset, today, start, end) => {
  expect(resolveDateRange(preset, today)).toEqual({ start, end });
});

test('dates that were picked in reverse order are swapped', () => {
  const range = resolveDateRange({ start: '2027-03-09', end: '2027-03-01' }, '2027-03-10');
  expect(range).toEqual({ start: '2027-03-01', end: '2027-03-09' });
});
