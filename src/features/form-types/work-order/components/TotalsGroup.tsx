import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Cells,
  NumberField,
  TickField,
  TitledGroup,
  Txt,
  useEditorScope,
  useFieldValue,
} from '../../../../components';
import { useLocale } from '../../../../hooks';
import { listBalanceLines, listTotalLines } from '../domain/totalLines';
import { useWorkOrderValue } from '../hooks/useWorkOrderValue';
import { CurrentRatesOffer } from './CurrentRatesOffer';

function LiveTotals(): ReactElement {
  const { currency, resolveText } = useEditorScope();
  const context = { locale: useLocale(), currency, resolveText };
  const lines = useWorkOrderValue(({ data }) => [
    ...listTotalLines(data, context),
    ...(data.kind === 'invoice' || data.payments.length > 0 ? listBalanceLines(data, context) : []),
  ]);

  return (
    <View className="gap-2">
      {lines.map(({ id, label, value }) => {
        const isSum = id === 'total' || id === 'balance';
        return (
          <View
            key={id}
            className={`flex-row flex-wrap justify-end gap-x-3 ${isSum ? 'border-t border-border pt-3' : ''}`}
          >
            <Txt
              variant={isSum ? 'title' : 'small'}
              tone={isSum ? 'foreground' : 'muted'}
              className="max-w-full grow"
            >
              {label}
            </Txt>
            <Txt variant={isSum ? 'title' : 'label'} testID={id}>
              {value}
            </Txt>
          </View>
        );
      })}
    </View>
  );
}

export function TotalsGroup(): ReactElement {
  const { t } = useLocale();
  const { currency } = useEditorScope();
  const kind: string = useFieldValue('data.kind');
  const taxName: string = useFieldValue('data.taxName');
  const secondTaxName: string | undefined = useFieldValue('data.secondTax.name');
  return (
    <TitledGroup title={t(msg`Totals`)}>
      <Cells>
        <NumberField
          name="data.discount"
          kind="amount"
          currency={currency}
          label={t(msg`Discount`)}
          className="grow basis-24"
        />
        <NumberField
          name="data.taxPct"
          kind="percent"
          label={`${taxName || t(msg`Tax`)} %`}
          spoken={t(msg`Tax %`)}
          className="grow basis-24"
        />
        {secondTaxName !== undefined && (
          <NumberField
            name="data.secondTax.pct"
            kind="percent"
            label={`${secondTaxName} %`}
            className="grow basis-24"
          />
        )}
      </Cells>
      <CurrentRatesOffer />
      <LiveTotals />
      {kind === 'ticket' && (
        <TickField
          name="data.showPrices"
          label={t(msg`Show prices`)}
          hint={t(
            msg`Until this is on, prices appear in no PDF, e-mail or export. The signer never sees them, and changing them keeps the signature.`,
          )}
        />
      )}
    </TitledGroup>
  );
}
