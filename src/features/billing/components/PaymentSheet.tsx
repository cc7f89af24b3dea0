import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  BottomSheet,
  ChoiceField,
  DateField,
  HookFormProvider,
  NumberField,
  PushButton,
  TextField,
  useChoices,
} from '../../../components';
import { formatMoney } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import { computeTotals, paymentMethodNames, type WorkOrderForm } from '../../form-types/domain';
import { usePaymentSheet } from '../hooks/usePaymentSheet';

interface PaymentSheetProps {
  form: WorkOrderForm;
  onClosed(): void;
}

/** Mount it for each payment, outside the editor's fields. */
export function PaymentSheet({ form, onClosed }: PaymentSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const model = usePaymentSheet(form);
  const methodChoices = useChoices(paymentMethodNames);
  const currency = form.currency ?? '';
  const balance = formatMoney(computeTotals(form.data).balance, currency, locale);

  return (
    <BottomSheet
      open={model.isOpen}
      title={t(msg`Record payment`)}
      onClose={model.requestClose}
      onClosed={onClosed}
      actions={
        <View className="flex-row flex-wrap gap-2">
          <PushButton
            label={t(msg`Cancel`)}
            look="outline"
            className="grow"
            onPress={model.requestClose}
          />
          <PushButton
            label={t(msg`Save`)}
            className="grow"
            disabled={!model.canSave}
            busy={model.isSaving}
            onPress={model.savePayment}
          />
        </View>
      }
    >
      <HookFormProvider {...model.fields}>
        <NumberField
          name="amount"
          kind="amount"
          currency={currency}
          label={t(msg`Payment amount`)}
          hint={t(msg`The balance of ${{ number: form.number }} is ${balance}.`)}
          selectTextOnFocus
        />
        <DateField name="date" label={t(msg`Payment date`)} />
        <ChoiceField name="method" label={t(msg`Method`)} choices={methodChoices} clearable />
        <TextField
          name="reference"
          label={t(msg`Reference`)}
          spoken={t(msg`Payment reference`)}
          autoCapitalize="characters"
          autoCorrect={false}
          limit={100}
        />
      </HookFormProvider>
    </BottomSheet>
  );
}
