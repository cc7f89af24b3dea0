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
import { SecondTaxFields } from '../components/SecondTaxFields';
import { pricingEntrySchema } from '../domain/companyEntries';
import { useCompanyPage } from '../hooks/settingsPages';

export function PricingScreen(): ReactElement {
  return (
    <EditPage
      title="Tax and currency"
      plan={useCompanyPage(pricingEntrySchema, company => company)}
    >
      <TitledGroup title="Currency">
        <TextField
          name="currency"
          label="Currency symbol"
          autoCapitalize="none"
          autoCorrect={false}
          limit={5}
        />
      </TitledGroup>
      <TitledGroup title="Tax">
        <Cells>
          <TextField
            name="taxName"
            label="Name"
            spoken="Tax name"
            placeholder="Tax"
            autoCapitalize="characters"
            limit={20}
            className="grow basis-28"
          />
          <NumberField
            name="defaultTaxPct"
            kind="percent"
            label="Default tax %"
            className="grow basis-28"
          />
        </Cells>
        <TextField
          name="taxId"
          label="Registration number"
          spoken="Tax registration number"
          hint="The Tax ID on your letterhead."
          autoCapitalize="characters"
          autoCorrect={false}
          limit={60}
        />
        <TickField name="taxOnLabour" label="Applies to labour" spoken="Tax applies to labour" />
        <Txt variant="small" tone="muted">
          New work orders start with these rates. Each form keeps the rates that it was made with.
        </Txt>
      </TitledGroup>
      <SecondTaxFields />
    </EditPage>
  );
}
