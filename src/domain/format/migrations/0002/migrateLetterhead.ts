export interface Format1Letterhead {
  name: string;
  /** `label` is "Licence", "Tax ID" or "<tax name> no.". */
  registrations: { label: string; value: string }[];
}

export function migrateLetterhead(letterhead: Format1Letterhead): object {
  return {
    ...letterhead,
    registrations: letterhead.registrations.map(({ label, value }) => ({
      kind: label === 'Licence' ? 'licence' : 'taxId',
      taxName: /^(.*) no\.$/.exec(label)?.[1] ?? '',
      value,
    })),
  };
}
