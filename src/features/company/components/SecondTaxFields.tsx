import { msg } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  Cells,
  NumberField,
  PushButton,
  TextField,
  TickField,
  TitledGroup,
} from '../../../components';
import type { Company } from '../../../domain/entities/Company';
import { useLocale } from '../../../hooks';

export function SecondTaxFields(): ReactElement {
  const { t } = useLocale();
  const { getValues, reset } = useFormContext();
  const present = useWatch({ name: 'secondTax', compute: tax => tax !== null });
  const setTax = (secondTax: Company['secondTax']): void =>
    reset({ ...getValues(), secondTax }, { keepDefaultValues: true });

  return present ? (
    <TitledGroup title={t(msg`Second tax`)}>
      <Cells>
        <TextField
          name="secondTax.name"
          label={t(msg`Name`)}
          spoken={t(msg`Second tax name`)}
          placeholder={t(msg`PST`)}
          autoCapitalize="characters"
          limit={20}
          className="grow basis-28"
        />
        <NumberField
          name="secondTax.pct"
          kind="percent"
          label={t(msg`Rate %`)}
          spoken={t(msg`Second tax %`)}
          className="grow basis-28"
        />
      </Cells>
      <TextField
        name="secondTax.taxId"
        label={t(msg`Registration number`)}
        spoken={t(msg`Second tax registration number`)}
        autoCapitalize="characters"
        autoCorrect={false}
        limit={60}
      />
      <TickField
        name="secondTax.onLabour"
        label={t(msg`Applies to labour`)}
        spoken={t(msg`Second tax applies to labour`)}
      />
      <PushButton label={t(msg`Remove second tax`)} look="outline" onPress={() => setTax(null)} />
    </TitledGroup>
  ) : (
    <PushButton
      label={t(msg`Add a second tax`)}
      icon={Plus}
      look="tinted"
      onPress={() => setTax({ name: '', pct: 0, onLabour: true, taxId: '' })}
    />
  );
}
