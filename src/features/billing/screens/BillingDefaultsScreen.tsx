import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  EditPage,
  OptionMenu,
  TextField,
  TitledGroup,
  Txt,
  useBoundField,
} from '../../../components';
import { limits } from '../../../domain/limits';
import { useLocale } from '../../../hooks';
import { useCompanyPage } from '../../company';
import { MarkupFields } from '../../form-types';
import { termsVocabulary } from '../../form-types/domain';
import { createBillingDefaultsSchema, formatTerms } from '../domain/billingDefaultsEntry';

function DefaultTermsField(): ReactElement {
  const locale = useLocale();
  const { value, set } = useBoundField<string>('defaultTerms');
  const fieldName = locale.t(msg`Default terms`);
  const choices = termsVocabulary.options
    .map(terms => formatTerms(terms, locale))
    .map(label => ({ value: label, label }));
  return (
    <TextField
      name="defaultTerms"
      label={fieldName}
      trailing={
        <OptionMenu
          chevronOnly
          name={locale.t(msg`${fieldName} list`)}
          title={fieldName}
          choices={choices}
          value={value}
          onChange={set}
        />
      }
    />
  );
}

export function BillingDefaultsScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const plan = useCompanyPage(createBillingDefaultsSchema(locale), company => ({
    ...company,
    defaultTerms: formatTerms(company.defaultTerms, locale),
  }));

  return (
    <EditPage title={t(msg`Quotes and invoices`)} plan={plan}>
      <Txt variant="small" tone="muted" className="px-1">
        {t(msg`New forms start with these, and each form can change them.`)}
      </Txt>
      <TitledGroup title={t(msg`Invoices`)}>
        <DefaultTermsField />
        <TextField
          name="paymentInstructions"
          label={t(msg`How to pay`)}
          multiline
          limit={limits.cellCharacters}
        />
      </TitledGroup>
      <TitledGroup title={t(msg`Quotes`)}>
        <TextField name="quoteNotes" label={t(msg`Quote notes`)} multiline />
      </TitledGroup>
      <TitledGroup title={t(msg({ message: 'Markup', context: 'pricing' }))}>
        <MarkupFields />
        <Txt variant="small" tone="muted">
          {t(msg`Markup prints as its own line.`)}
        </Txt>
      </TitledGroup>
    </EditPage>
  );
}
