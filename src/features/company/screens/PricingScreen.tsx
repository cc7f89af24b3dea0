import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  Cells,
  EditPage,
  NumberField,
  TextField,
  TickField,
  TitledGroup,
  Txt,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { SecondTaxFields } from '../components/SecondTaxFields';
import { createPricingEntrySchema } from '../domain/companyEntries';
import { useCompanyPage } from '../hooks/settingsPages';

export function PricingScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <EditPage
      title={t(msg`Tax and currency`)}
      plan={useCompanyPage(createPricingEntrySchema(locale), company => company)}
    >
      <TitledGroup title={t(msg`Currency`)}>
        <TextField
          name="currency"
          label={t(msg`Currency symbol`)}
          autoCapitalize="none"
          autoCorrect={false}
          limit={5}
        />
      </TitledGroup>
      <TitledGroup title={t(msg`Tax`)}>
        <Cells>
          <TextField
            name="taxName"
            label={t(msg`Name`)}
            spoken={t(msg`Tax name`)}
            placeholder={t(msg`Tax`)}
            autoCapitalize="characters"
            limit={20}
            className="grow basis-28"
          />
          <NumberField
            name="defaultTaxPct"
            kind="percent"
            label={t(msg`Default tax %`)}
            className="grow basis-28"
          />
        </Cells>
        <TextField
          name="taxId"
          label={t(msg`Registration number`)}
          spoken={t(msg`Tax registration number`)}
          hint={t(msg`The Tax ID on your letterhead.`)}
          autoCapitalize="characters"
          autoCorrect={false}
          limit={60}
        />
        <TickField
          name="taxOnLabour"
          label={t(msg`Applies to labour`)}
          spoken={t(msg`Tax applies to labour`)}
        />
        <Txt variant="small" tone="muted">
          {t(
            msg`New work orders start with these rates. Each form keeps the rates that it was made with.`,
          )}
        </Txt>
      </TitledGroup>
      <SecondTaxFields />
    </EditPage>
  );
}
