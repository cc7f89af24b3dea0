import { msg } from '@lingui/core/macro';
import Coins from 'lucide-react-native/icons/coins';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { Callout, PushButton, useEditorScope } from '../../../../components';
import { editFields } from '../../../../domain/commands/editCommands';
import { formatCompanyTaxes } from '../../../../domain/entities/Company';
import { useLocale, useOpenedForm } from '../../../../hooks';
import { findNewerTaxes } from '../domain/companyTaxes';
import type { WorkOrderData } from '../domain/WorkOrderData';

/** Offers a draft the taxes and currency in Settings, where they differ from its own. */
export function CurrentRatesOffer(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { session, currency } = useEditorScope();
  const { form, company } = useOpenedForm(session);
  const data = form.data as WorkOrderData;
  const isDraft = form.status === 'draft';
  // A ticket's taxes are not signed.
  const taxes = (isDraft || data.kind === 'ticket') && findNewerTaxes(data, company);
  const applyTaxes = (): void =>
    session.applyCommand(opened =>
      editFields({ data: { ...(opened.form.data as WorkOrderData), ...taxes } })(opened),
    );
  return (
    <>
      {taxes && (
        <Callout
          icon={Percent}
          text={t(msg`Settings has ${{ taxes: formatCompanyTaxes(company, locale) }}.`)}
        >
          <PushButton
            label={t(msg`Use current taxes`)}
            look="outline"
            className="grow"
            onPress={applyTaxes}
          />
        </Callout>
      )}
      {isDraft && company.currency !== currency && (
        <Callout
          icon={Coins}
          text={t(
            msg`The currency in Settings is ${{ currency: company.currency }}. Changing to it converts no amounts.`,
          )}
        >
          <PushButton
            label={t(msg`Use current currency`)}
            look="outline"
            className="grow"
            onPress={() => session.applyCommand(editFields({ currency: company.currency }))}
          />
        </Callout>
      )}
    </>
  );
}
