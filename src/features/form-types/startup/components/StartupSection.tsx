import type { ReactElement } from 'react';
import {
  Cells,
  MoreDetails,
  TextField,
  TickField,
  TitledGroup,
  type EditorSectionProps,
} from '../../../../components';
import { EquipmentCheckList } from './EquipmentCheckList';
import { EquipmentTypeField } from './EquipmentTypeField';
import { ReadingList } from './ReadingList';

const identifierProps = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  className: 'grow basis-36',
} as const;

const optionalFieldNames = [
  'data.unitTag',
  'data.make',
  'data.location',
  'data.deficiencies',
  'data.showRatedInputs',
];

export function StartupSection({ Page }: EditorSectionProps): ReactElement {
  return (
    <Page>
      <TitledGroup title="Equipment">
        <EquipmentTypeField />
        <TextField name="data.equipment" label="Equipment" />
        <Cells>
          <TextField name="data.model" label="Model" {...identifierProps} />
          <TextField name="data.serial" label="Serial" {...identifierProps} />
        </Cells>
        <MoreDetails names={optionalFieldNames}>
          <Cells>
            <TextField name="data.unitTag" label="Unit tag" {...identifierProps} />
            <TextField name="data.make" label="Make" className="grow basis-36" />
          </Cells>
          <TextField name="data.location" label="Location" />
          <TextField name="data.deficiencies" label="Deficiencies" multiline />
          <TickField name="data.showRatedInputs" label="Rated value beside each reading" />
        </MoreDetails>
      </TitledGroup>
      <ReadingList />
      <EquipmentCheckList />
    </Page>
  );
}
