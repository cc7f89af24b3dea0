import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  Cells,
  MoreDetails,
  PickField,
  TextField,
  TickField,
  TitledGroup,
  type EditorSectionProps,
} from '../../../../components';
import { useLocale } from '../../../../hooks';
import { refrigerantOptions } from '../domain/startupVocabularies';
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
  'data.refrigerant',
  'data.deficiencies',
  'data.showRatedInputs',
];

export function StartupSection({ Page }: EditorSectionProps): ReactElement {
  const { t } = useLocale();
  return (
    <Page>
      <TitledGroup title={t(msg`Equipment`)}>
        <EquipmentTypeField />
        <TextField name="data.equipment" label={t(msg`Equipment`)} />
        <Cells>
          <TextField name="data.model" label={t(msg`Model`)} {...identifierProps} />
          <TextField name="data.serial" label={t(msg`Serial`)} {...identifierProps} />
        </Cells>
        <MoreDetails names={optionalFieldNames}>
          <Cells>
            <TextField name="data.unitTag" label={t(msg`Unit tag`)} {...identifierProps} />
            <TextField name="data.make" label={t(msg`Make`)} className="grow basis-36" />
          </Cells>
          <TextField name="data.location" label={t(msg`Location`)} />
          <PickField
            name="data.refrigerant"
            label={t(msg`Refrigerant`)}
            options={refrigerantOptions}
          />
          <TextField name="data.deficiencies" label={t(msg`Deficiencies`)} multiline />
          <TickField name="data.showRatedInputs" label={t(msg`Rated value beside each reading`)} />
          <TickField
            name="data.printsComputedReadings"
            label={t(msg`Print imbalance and temperature split`)}
          />
        </MoreDetails>
      </TitledGroup>
      <ReadingList />
      <EquipmentCheckList />
    </Page>
  );
}
