import { blankCompany, letterheadOf, type Company } from '../../../domain/entities/Company';
import { getStampWriter } from '../../../domain/entities/VersionVector';
import { companyLayout, pickFields } from '../../../domain/merge/settingsTrees';

const priceFields: (keyof Company)[] = ['itemMarkupPct', 'labourMarkupPct'];

export const listCompanyFiles = ({ logoUri, firstLetterhead }: Company): string[] =>
  [logoUri, firstLetterhead?.logoUri].flatMap(path => path ?? []);

/** Also forgets the changes that set them, so that their absence never passes for a removal. */
export function omitPriceFields(company: Company): Company {
  const versionVector = { ...company.versionVector };
  const changeStamps = { ...company.changeStamps };
  for (const field of priceFields) {
    delete versionVector[getStampWriter(changeStamps[field] ?? '')];
    delete changeStamps[field];
  }
  return { ...company, ...pickFields(blankCompany, priceFields), versionVector, changeStamps };
}

export const omitLocalFields = (company: Company): Company => ({
  ...company,
  ...pickFields(blankCompany, companyLayout.localFields),
});

/** Makes this phone the successor of the one that `incoming` is from. */
export const takeOverPhone = (company: Company, incoming: Company): Company => ({
  ...company,
  ...pickFields(incoming, companyLayout.localFields),
  yourName: company.yourName || incoming.yourName,
  crashReports: company.crashReports && incoming.crashReports,
});

/** The letterhead that forms print stays as it is. A phone with no form has no use for its own. */
export function chooseFirstLetterhead(
  merged: Company,
  incoming: Company,
  hasForms: boolean,
): Company['firstLetterhead'] {
  const [preferred, other] = hasForms ? [merged, incoming] : [incoming, merged];
  return (
    preferred.firstLetterhead ??
    other.firstLetterhead ??
    (merged.name ? letterheadOf(merged) : null)
  );
}
