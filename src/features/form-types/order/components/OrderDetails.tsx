import type { ReactElement } from 'react';
import {
  ChoiceField,
  choicesOf,
  DateField,
  MoreDetails,
  TextField,
  TitledGroup,
} from '../../../../components';
import { deliveryMethodNames } from '../domain/OrderData';

export function OrderDetails(): ReactElement {
  return (
    <TitledGroup title="Delivery and notes">
      <MoreDetails names={['data.neededBy', 'data.deliveryMethod', 'data.po', 'data.notes']}>
        <DateField name="data.neededBy" label="Needed by" clearable />
        <ChoiceField
          name="data.deliveryMethod"
          label="Deliver or pick up"
          choices={choicesOf(deliveryMethodNames)}
          clearable
        />
        <TextField
          name="data.po"
          label="PO number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField name="data.notes" label="Notes" multiline />
      </MoreDetails>
    </TitledGroup>
  );
}
