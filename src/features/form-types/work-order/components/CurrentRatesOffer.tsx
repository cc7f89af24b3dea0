import Coins from 'lucide-react-native/icons/coins';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { Callout, PushButton, useEditorScope } from '../../../../components';
import { editFields } from '../../../../domain/commands/editCommands';
import { formatCompanyTaxes } from '../../../../domain/entities/Company';
import { useOpenedForm } from '../../../../hooks';
import { findNewerTaxes } from '../domain/companyTaxes';
import type { WorkOrderData } from '../domain/WorkOrderData';

/** Offers a draft the taxes and currency in Settings, where they differ from its own. */
export function CurrentRatesOffer(): ReactNode {
  const { session, currency } = useEditorScope();
  const { form, company } = useOpenedForm(session);
  if (form.status !== 'draft') {
    return null;
  }
  const taxes = findNewerTaxes(form.data as WorkOrderData, company);
  const applyTaxes = (): void =>
    session.applyCommand(opened =>
      editFields({ data: { ...(opened.form.data as WorkOrderData), ...taxes } })(opened),
    );
  return (
    <>
      {taxes && (
        <Callout icon={Percent} text={`Settings has ${formatCompanyTaxes(company)}.`}>
          <PushButton
            label="Use current taxes"
            look="outline"
            className="grow"
            onPress={applyTaxes}
          />
        </Callout>
      )}
      {company.currency !== currency && (
        <Callout
          icon={Coins}
          text={`The currency in Settings is ${company.currency}. Changing to it converts no amounts.`}
        >
          <PushButton
            label="Use current currency"
            look="outline"
            className="grow"
            onPress={() => session.applyCommand(editFields({ currency: company.currency }))}
          />
        </Callout>
      )}
    </>
  );
}
