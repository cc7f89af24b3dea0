import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Cells, NumberField, TitledGroup, Txt, useEditorScope } from '../../../../components';
import { useLocale } from '../../../../hooks';
import { computeTotals, listTotalLines } from '../domain/totals';
import { CurrentRatesOffer } from './CurrentRatesOffer';

function LiveTotals(): ReactElement {
  const locale = useLocale();
  const { currency } = useEditorScope();
  const totals = useWatch({ name: 'data', compute: computeTotals });
  const lines = listTotalLines(totals, currency, locale);
  return (
    <View className="gap-2">
      {lines.map(({ id, label, value }) => {
        const last = id === 'total';
        return (
          <View
            key={id}
            className={`flex-row flex-wrap justify-between gap-x-3 ${last ? 'border-t border-border pt-3' : ''}`}
          >
            <Txt variant={last ? 'title' : 'small'} tone={last ? 'foreground' : 'muted'}>
              {label}
            </Txt>
            <Txt variant={last ? 'title' : 'label'} testID={id}>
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
  const [taxName, secondTaxName]: (string | undefined)[] = useWatch({
    name: ['data.taxName', 'data.secondTax.name'],
  });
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
    </TitledGroup>
  );
}
