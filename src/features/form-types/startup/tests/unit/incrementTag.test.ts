import { incrementTag } from '../../domain/incrementTag';

test.each([
  ['RTU-1', 'RTU-2'],
  ['RTU-09', 'RTU-10'],
  ['RTU-99 ', 'RTU-100'],
  ['VAV 2-003', 'VAV 2-004'],
  ['AC-2A', 'AC-3A'],
  ['7', '8'],
  ['Kitchen', ''],
  ['', ''],
])('the tag after "%s" is "%s"', (tag, expected) => {
  expect(incrementTag(tag)).toBe(expected);
});
