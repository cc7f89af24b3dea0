import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  ChoiceField,
  EditPage,
  EmailField,
  TickField,
  TitledGroup,
  useChoices,
} from '../../../components';
import { getPaperSize } from '../../../domain/entities/Company';
import { useLocale } from '../../../hooks';
import { createSendingEntrySchema, paperNames } from '../domain/companyEntries';
import { useCompanyPage } from '../hooks/settingsPages';

export function SendingScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const paperChoices = useChoices(paperNames);
  const plan = useCompanyPage(createSendingEntrySchema(locale), company => ({
    ...company,
    paper: getPaperSize(company, locale),
  }));
  return (
    <EditPage title={t(msg`PDF and e-mail`)} plan={plan}>
      <TitledGroup title="PDF">
        <ChoiceField name="paper" label={t(msg`Paper size`)} choices={paperChoices} />
      </TitledGroup>
      <TitledGroup title={t(msg`E-mail`)}>
        <EmailField
          name="officeEmail"
          label={t(msg`Office copy`)}

          hint={t(msg`This address is added to every e-mail.`)}
        />
        <TickField
          name="pricesNeedSignature"
          label={t(msg`Quotes and invoices need a signature`)}
          hint={t(msg`Turn this off to e-mail them unsigned.`)}
        />
      </TitledGroup>
    </EditPage>
  );
}
