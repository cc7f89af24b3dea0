import equal from 'fast-deep-equal';
import type { Company } from '../../../../domain/entities/Company';
import type { WorkOrderData } from './WorkOrderData';

export type FormTaxes = Pick<WorkOrderData, 'taxPct' | 'taxName' | 'taxOnLabour' | 'secondTax'>;

export const getCompanyTaxes = ({
  defaultTaxPct,
  taxName,
  taxOnLabour,
  secondTax,
}: Company): FormTaxes => ({
  taxPct: defaultTaxPct,
  taxName,
  taxOnLabour,
  secondTax: secondTax && {
    name: secondTax.name,
    pct: secondTax.pct,
    onLabour: secondTax.onLabour,
  },
});

/**
 * The taxes in Settings, if they differ from the form's. Settings with no tax count as not filled
 * in, so that they never take off a tax that was typed on the form.
 */
export function findNewerTaxes(
  { taxPct, taxName, taxOnLabour, secondTax }: FormTaxes,
  company: Company,
): FormTaxes | undefined {
  const taxes = getCompanyTaxes(company);
  const isConfigured = company.defaultTaxPct > 0 || company.secondTax !== null;
  return isConfigured && !equal(taxes, { taxPct, taxName, taxOnLabour, secondTax })
    ? taxes
    : undefined;
}
