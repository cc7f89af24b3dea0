import equal from 'fast-deep-equal';
import { blankCompany, type Company } from '../../../domain/entities/Company';

type CompanyField = keyof Company;

/** Fields that are only valid together, so each group comes from one side. */
const fieldGroups: CompanyField[][] = [
  ['logoUri', 'logoAspect'],
  ['taxName', 'defaultTaxPct', 'taxOnLabour', 'secondTax'],
];

function isCustomized(company: Company, field: CompanyField): boolean {
  const group = fieldGroups.find(fields => fields.includes(field)) ?? [field];
  return group.some(member => !equal(company[member], blankCompany[member]));
}

/** Returns `local` if it has a name, and otherwise `incoming` with the customized local fields. */
export function mergeCompany(local: Company, incoming: Company): Company {
  if (local.name) {
    return local;
  }
  const customizedEntries = Object.entries(local).filter(([field]) =>
    isCustomized(local, field as CompanyField),
  );
  const merged = { ...incoming, ...Object.fromEntries(customizedEntries) };
  return equal(merged, local) ? local : merged;
}

export const listCompanyFiles = ({ logoUri, firstLetterhead }: Company): string[] =>
  [logoUri, firstLetterhead?.logoUri].flatMap(path => path ?? []);
