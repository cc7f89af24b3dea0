import type { ReactElement } from 'react';
import {
  ChoiceField,
  choicesOf,
  TextField,
  TicksField,
  TitledGroup,
  type EditorSectionProps,
} from '../../../../components';
import { deliveryMethodLabels, purposeLabels } from '../domain/TransmittalData';
import { TransmittalItemList } from './TransmittalItemList';

export function TransmittalSection({ Page }: EditorSectionProps): ReactElement {
  return (
    <Page>
      <TransmittalItemList />
      <TitledGroup title="Delivery">
        <TicksField name="data.purposes" label="Purpose" choices={choicesOf(purposeLabels)} />
        <ChoiceField name="data.via" label="Sent via" choices={choicesOf(deliveryMethodLabels)} />
        <TextField name="data.remarks" label="Remarks" multiline />
      </TitledGroup>
    </Page>
  );
}
