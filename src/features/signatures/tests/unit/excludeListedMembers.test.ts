import { createCrew } from '../../../../../test/crewActions';
import { excludeListedMembers } from '../../domain/excludeListedMembers';

test('a listed name matches regardless of case, accents and spacing', () => {
  const crew = createCrew(['Łukasz Nowak', 'Ben']);
  expect(excludeListedMembers(crew, [' lukasz  NOWAK'])).toEqual([crew[1]]);
});

test('a listed name excludes only one of two people with that name', () => {
  const crew = createCrew(['José', 'José']);
  expect(excludeListedMembers(crew, ['José'])).toEqual([crew[1]]);
});
