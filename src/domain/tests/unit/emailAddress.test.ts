import { testLocale } from '../../../../test/standIns/testLocale';
import { createEmailAddressSchema } from '../../services/emailAddress';

const emailAddressSchema = createEmailAddressSchema(testLocale);

test.each([
  ' dana@client.example ',
  'dana@client.example;',
  'mailto:dana@client.example',
  "'dana@client.example'",
  '“dana@client.example”',
  "'dana@client.example' <dana@client.example>",
  'Dana Whitfield <dana@client.example>',
  '"Whitfield, Dana" <dana@client.example>',
  '\u200bdana@client.example\r\n',
])('normalizes the pasted address %j', input => {
  expect(emailAddressSchema.parse(input)).toBe('dana@client.example');
});

test.each([
  ['dana@client.example, omar@consult.example', 'Enter one address only'],
  ['dana@client.example\nBcc: omar@consult.example', 'Enter one address only'],
  ['a@one.example, B <b@two.example>', 'Enter one address only'],
  ['dana@client', 'Enter an address like name@company.com'],
  ['dana whitfield@client.example', 'Enter an address like name@company.com'],
])('rejects %j', (input, expectedMessage) => {
  expect(emailAddressSchema.safeParse(input).error.issues[0].message).toBe(expectedMessage);
});

test('a typographic apostrophe in an address becomes a plain one', () => {
  expect(emailAddressSchema.parse('o’d@four.example')).toBe("o'd@four.example");
});
