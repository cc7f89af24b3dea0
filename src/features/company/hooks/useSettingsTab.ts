import { msg } from '@lingui/core/macro';
import Building from 'lucide-react-native/icons/building';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import Percent from 'lucide-react-native/icons/percent';
import { catalogToken } from '../../../application/sharedTokens';
import type { GlyphShape } from '../../../components';
import { formatCompanyTaxes, getPaperSize } from '../../../domain/entities/Company';
import { getSeriesPrefix, listNumberSeries } from '../../../domain/services/numberSeries';
import { joinParts } from '../../../domain/services/text';
import { useCompany, useLocale, useService, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import { paperNames } from '../domain/companyEntries';

interface SettingsLink {
  icon: GlyphShape;
  label: string;
  value: string;
  onPress(): void;
}

export function useSettingsTab(): Loadable<SettingsLink[]> {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const catalog = useService(catalogToken);
  const { data: company, error, refetch } = useCompany();
  const links = company && [
    {
      icon: Building,
      label: t(msg`Company`),
      value: company.name || t(msg`Add your name, address and logo`),
      onPress: () => stack.navigate('CompanyProfile'),
    },
    {
      icon: Percent,
      label: t(msg`Tax and currency`),
      value: joinParts([formatCompanyTaxes(company, locale), company.currency]),
      onPress: () => stack.navigate('Pricing'),
    },
    {
      icon: Hash,
      label: t(msg`Form numbers`),
      value: joinParts(
        catalog.all
          .flatMap(definition => listNumberSeries(definition, company))
          .map(series => getSeriesPrefix(series, company)),
        ' ',
      ),
      onPress: () => stack.navigate('Numbering'),
    },
    {
      icon: Mail,
      label: t(msg`PDF and e-mail`),
      value: joinParts([
        t(paperNames[getPaperSize(company, locale)]),
        company.officeEmail && t(msg`Copy to ${{ officeEmail: company.officeEmail }}`),
      ]),
      onPress: () => stack.navigate('Sending'),
    },
  ];
  return { data: links, error, refetch };
}
