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

export function SecondTaxFields(): ReactElement {
  const { getValues, reset } = useFormContext();
  const present = useWatch({ name: 'secondTax', compute: tax => tax !== null });
  const setTax = (secondTax: Company['secondTax']): void =>
    reset({ ...getValues(), secondTax }, { keepDefaultValues: true });

  return present ? (
    <TitledGroup title="Second tax">
      <Cells>
        <TextField
          name="secondTax.name"
          label="Name"
          spoken="Second tax name"
          placeholder="PST"
          autoCapitalize="characters"
          limit={20}
          className="grow basis-28"
        />
        <NumberField
          name="secondTax.pct"
          kind="percent"
          label="Rate %"
          spoken="Second tax %"
          className="grow basis-28"
        />
      </Cells>
      <TextField
        name="secondTax.taxId"
        label="Registration number"
        spoken="Second tax registration number"
        autoCapitalize="characters"
        autoCorrect={false}
        limit={60}
      />
      <TickField
        name="secondTax.onLabour"
        label="Applies to labour"
        spoken="Second tax applies to labour"
      />
      <PushButton label="Remove second tax" look="outline" onPress={() => setTax(null)} />
    </TitledGroup>
  ) : (
    <PushButton
      label="Add a second tax"
      icon={Plus}
      look="tinted"
      onPress={() => setTax({ name: '', pct: 0, onLabour: true, taxId: '' })}
    />
  );
}
