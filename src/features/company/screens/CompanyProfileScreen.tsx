import type { ReactElement } from 'react';
import { EditPage, EmailField, MoreDetails, TextField, TitledGroup } from '../../../components';
import { LogoField } from '../components/LogoField';
import { profileEntrySchema } from '../domain/companyEntries';
import { useCompanyPage } from '../hooks/settingsPages';

export function CompanyProfileScreen(): ReactElement {
  const plan = useCompanyPage(profileEntrySchema, company => ({
    ...company,
    addressLines: company.addressLines.join('\n'),
  }));
  return (
    <EditPage title="Company" plan={plan}>
      <TitledGroup title="Letterhead">
        <TextField name="name" label="Company name" autoCapitalize="words" limit={200} />
        <TextField
          name="addressLines"
          label="Address"
          autoCapitalize="words"
          multiline
          limit={500}
        />
        <TextField name="phone" label="Phone" inputMode="tel" limit={60} />
        <EmailField name="email" label="E-mail" spoken="Company e-mail" />
        <TextField
          name="taxId"
          label="Tax ID"
          autoCapitalize="characters"
          autoCorrect={false}
          limit={60}
        />
        <TextField
          name="yourName"
          label="Your name"
          hint="Fills in From on each new form."
          autoCapitalize="words"
          limit={200}
        />
        <MoreDetails names={['licence', 'footer']}>
          <TextField
            name="licence"
            label="Licence number"
            autoCapitalize="characters"
            autoCorrect={false}
            limit={60}
          />
          <TextField
            name="footer"
            label="Footer text"
            hint="Prints at the foot of each page."
            multiline
            limit={500}
          />
        </MoreDetails>
      </TitledGroup>
      <LogoField />
    </EditPage>
  );
}
