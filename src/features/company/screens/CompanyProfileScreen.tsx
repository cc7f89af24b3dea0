import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { EditPage, EmailField, MoreDetails, TextField, TitledGroup } from '../../../components';
import { useLocale } from '../../../hooks';
import { LogoField } from '../components/LogoField';
import { createProfileEntrySchema } from '../domain/companyEntries';
import { useCompanyPage } from '../hooks/settingsPages';

export function CompanyProfileScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const plan = useCompanyPage(createProfileEntrySchema(locale), company => ({
    ...company,
    addressLines: company.addressLines.join('\n'),
  }));
  return (
    <EditPage title={t(msg`Company`)} plan={plan}>
      <TitledGroup title={t(msg`Letterhead`)}>
        <TextField name="name" label={t(msg`Company name`)} autoCapitalize="words" limit={200} />
        <TextField
          name="addressLines"
          label={t(msg`Address`)}
          autoCapitalize="words"
          multiline
          limit={500}
        />
        <TextField name="phone" label={t(msg`Phone`)} inputMode="tel" limit={60} />
        <EmailField name="email" label={t(msg`E-mail`)} spoken={t(msg`Company e-mail`)} />
        <TextField
          name="taxId"
          label={t(msg`Tax ID`)}
          autoCapitalize="characters"
          autoCorrect={false}
          limit={60}
        />
        <TextField
          name="yourName"
          label={t(msg`Your name`)}
          hint={t(msg`Fills in From on each new form.`)}
          autoCapitalize="words"
          limit={200}
        />
        <MoreDetails names={['licence', 'footer']}>
          <TextField
            name="licence"
            label={t(msg`Licence number`)}
            autoCapitalize="characters"
            autoCorrect={false}
            limit={60}
          />
          <TextField
            name="footer"
            label={t(msg`Footer text`)}
            hint={t(msg`Prints at the foot of each page.`)}
            multiline
            limit={500}
          />
        </MoreDetails>
      </TitledGroup>
      <LogoField />
    </EditPage>
  );
}
