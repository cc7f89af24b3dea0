import Building from 'lucide-react-native/icons/building';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import Percent from 'lucide-react-native/icons/percent';
import { catalogToken } from '../../../application/sharedTokens';
import type { GlyphShape } from '../../../components';
import { formatCompanyTaxes } from '../../../domain/entities/Company';
import { prefixOf } from '../../../domain/services/numbering';
import { joinParts } from '../../../domain/services/text';
import { useCompany, useService, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import { paperNames } from '../domain/companyEntries';

interface SettingsLink {
  icon: GlyphShape;
  label: string;
  value: string;
  onPress(): void;
}

export function useSettingsTab(): Loadable<SettingsLink[]> {
  const stack = useStack();
  const catalog = useService(catalogToken);
  const { data: company, error, refetch } = useCompany();
  const links = company && [
    {
      icon: Building,
      label: 'Company',
      value: company.name || 'Add your name, address and logo',
      onPress: () => stack.navigate('CompanyProfile'),
    },
    {
      icon: Percent,
      label: 'Tax and currency',
      value: joinParts([formatCompanyTaxes(company), company.currency]),
      onPress: () => stack.navigate('Pricing'),
    },
    {
      icon: Hash,
      label: 'Form numbers',
      value: joinParts(
        catalog.all.map(definition => prefixOf(definition, company)),
        ' ',
      ),
      onPress: () => stack.navigate('Numbering'),
    },
    {
      icon: Mail,
      label: 'PDF and e-mail',
      value: joinParts([
        paperNames[company.paper],
        company.officeEmail && `Copy to ${company.officeEmail}`,
      ]),
      onPress: () => stack.navigate('Sending'),
    },
  ];
  return { data: links, error, refetch };
}
