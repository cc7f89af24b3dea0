import { testLocale } from '../../../../../test/standIns/testLocale';
import { createIdentitySchema } from '../../domain/phoneIdentity';

const parseInitials = initials =>
  createIdentitySchema({ takenInitials: ['JL'], isRequired: true }, testLocale).safeParse({
    yourName: 'Maria',
    initials,
  });

test.each([
  ['mk', 'MK'],
  [' M. K. ', 'MK'],
  ['J-É', 'JE'],
  ['mk2', 'MK2'],
])('initials typed as %j are %s', (text, expected) => {
  expect(parseInitials(text).data.initials).toBe(expected);
});

test.each([
  ['', /one to four/],
  ['Maria', /one to four/],
  ['M/K', /one to four/],
  ['j.l.', /Another phone/],
])('initials typed as %j are refused', (text, expectedMessage) => {
  expect(parseInitials(text).error.issues[0].message).toMatch(expectedMessage);
});
