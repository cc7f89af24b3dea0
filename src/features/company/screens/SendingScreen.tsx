import type { ReactElement } from 'react';
import {
  ChoiceField,
  choicesOf,
  EditPage,
  EmailField,
  TickField,
  TitledGroup,
} from '../../../components';
import { paperNames, sendingEntrySchema } from '../domain/companyEntries';
import { useCompanyPage } from '../hooks/settingsPages';

export function SendingScreen(): ReactElement {
  return (
    <EditPage title="PDF and e-mail" plan={useCompanyPage(sendingEntrySchema, company => company)}>
      <TitledGroup title="PDF">
        <ChoiceField name="paper" label="Paper size" choices={choicesOf(paperNames)} />
      </TitledGroup>
      <TitledGroup title="E-mail">
        <EmailField
          name="officeEmail"
          label="Office copy"

          hint="This address is added to every e-mail."
        />
        <TickField
          name="pricesNeedSignature"
          label="Quotes and invoices need a signature"
          hint="Turn this off to e-mail them unsigned."
        />
      </TitledGroup>
    </EditPage>
  );
}
