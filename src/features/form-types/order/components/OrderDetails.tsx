import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  ChoiceField,
  DateField,
  MoreDetails,
  TextField,
  TitledGroup,
  useChoices,
} from '../../../../components';
import { useLocale } from '../../../../hooks';
import { deliveryMethodNames } from '../domain/OrderData';

export function OrderDetails(): ReactElement {
  const { t } = useLocale();
  const deliveryChoices = useChoices(deliveryMethodNames);
  return (
    <TitledGroup title={t(msg`Delivery and notes`)}>
      <MoreDetails names={['data.neededBy', 'data.deliveryMethod', 'data.po', 'data.notes']}>
        <DateField
          name="data.neededBy"
          label={t(msg`Needed by`)}
          clearLabel={t(msg`Clear needed by`)}
        />
        <ChoiceField
          name="data.deliveryMethod"
          label={t(msg`Deliver or pick up`)}
          choices={deliveryChoices}
          clearable
        />
        <TextField
          name="data.po"
          label={t(msg`PO number`)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField name="data.notes" label={t(msg`Notes`)} multiline />
      </MoreDetails>
    </TitledGroup>
  );
}
