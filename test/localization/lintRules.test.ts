/** @jest-environment node */
import * as parser from '@typescript-eslint/parser';
import { Linter } from 'eslint';
import linguiConfigs from '../../eslint.lingui';

function lintSource(source: string) {
  return new Linter()
    .verify(
      source,
      [...linguiConfigs, { languageOptions: { parser } }],
      'src/features/forms/screens/Example.tsx',
    )
    .map(({ ruleId }) => ruleId);
}

test.each([
  ['<Txt>No forms yet</Txt>', 'lingui/no-unlocalized-strings'],
  ['const names = ["HVAC"]', 'lingui/no-unlocalized-strings'],
  ['const names = ["All"]', 'lingui/no-unlocalized-strings'],
  ['const status = "e-mail sent"', 'lingui/no-unlocalized-strings'],
  ['<PushButton label="Save" />', 'lingui/no-unlocalized-strings'],
  ['throw new DomainError("This list is full.")', 'lingui/no-unlocalized-strings'],
  ['<Txt>optional</Txt>', 'no-restricted-syntax'],
  ['<Txt>{`${count} signed`}</Txt>', 'no-restricted-syntax'],
  ['<Field placeholder="each" />', 'no-restricted-syntax'],
  ['<Field label={isOpen ? "open" : name} />', 'no-restricted-syntax'],
  ['const row = { label: "hours" }', 'no-restricted-syntax'],
  ['plural(count, { one: "# form", other: "# forms" })', 'no-restricted-syntax'],
  ['import { t } from "@lingui/core/macro"', 'no-restricted-imports'],
  ['msg`To ${contact.name}`', 'lingui/no-expression-in-message'],
])('rejects %s', (source, ruleId) => {
  expect(lintSource(source)).toEqual([ruleId]);
});

test.each([
  '<Field name="data.lines" testID="form-number" className="flex-1 px-4" label={t(msg`Rate`)} />',
  '<Txt>{t(msg`optional`)}</Txt>',
  'stack.navigate("Backup")',
  'const look = { primary: "bg-primary active:opacity-80" }',
  'const path = `M${x} ${y}L${x} 0Z`',
  'msg({ message: "each", context: "unit" })',
  'msg`${plural(count, { one: "# form", other: "# forms" })}`',
  'throw new Error("Expected a JPEG header")',
])('accepts %s', source => {
  expect(lintSource(source)).toEqual([]);
});
