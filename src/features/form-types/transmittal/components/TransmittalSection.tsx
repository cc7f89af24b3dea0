import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  ChoiceField,
  DateField,
  MoreDetails,
  TextField,
  TicksField,
  TitledGroup,
  useChoices,
  type EditorSectionProps,
} from '../../../../components';
import { useLocale } from '../../../../hooks';
import { deliveryMethodLabels, purposeLabels } from '../domain/TransmittalData';
import { TransmittalItemList } from './TransmittalItemList';

export function TransmittalSection({ Page }: EditorSectionProps): ReactElement {
  const { t } = useLocale();
  const purposeChoices = useChoices(purposeLabels);
  const deliveryChoices = useChoices(deliveryMethodLabels);
  return (
    <Page>
      <TransmittalItemList />
      <TitledGroup title={t(msg({ message: 'Delivery', context: 'of documents' }))}>
        <TicksField name="data.purposes" label={t(msg`Purpose`)} choices={purposeChoices} />
        <ChoiceField name="data.via" label={t(msg`Sent via`)} choices={deliveryChoices} />
        <TextField name="data.remarks" label={t(msg`Remarks`)} multiline />
        <MoreDetails names={['data.returnBy']}>
          <DateField
            name="data.returnBy"
            label={t(msg`Return by`)}
            clearLabel={t(msg`Clear return by`)}
          />
        </MoreDetails>
      </TitledGroup>
    </Page>
  );
}
