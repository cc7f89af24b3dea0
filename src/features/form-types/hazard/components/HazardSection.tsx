import type { ReactElement } from 'react';
import {
  MoreDetails,
  TextField,
  TicksField,
  TitledGroup,
  type EditorSectionProps,
} from '../../../../components';
import { limits } from '../../../../domain/limits';
import { createCrewRowKind, CrewList } from '../../../signatures';
import { TimeOfDayField } from '../../TimeOfDayField';
import { ppeItems } from '../domain/HazardData';
import { HazardList } from './HazardList';

const ppeChoices = ppeItems.map(item => ({ value: item, label: item }));
const workerRowKind = createCrewRowKind({ noun: 'Worker', hasCompany: false });

export function HazardSection({ Page }: EditorSectionProps): ReactElement {
  return (
    <Page>
      <TitledGroup title="Work">
        <TextField name="data.task" label="Task" multiline limit={limits.cellCharacters} />
        <TextField name="data.location" label="Location" />
        <MoreDetails names={['data.time', 'data.musterPoint', 'data.emergencyContact']}>
          <TimeOfDayField name="data.time" />
          <TextField name="data.musterPoint" label="Muster point" />
          <TextField name="data.emergencyContact" label="Emergency contact" />
        </MoreDetails>
      </TitledGroup>
      <HazardList />
      <TitledGroup title="Protective equipment">
        <TicksField name="data.ppe" label="PPE" unlabelled choices={ppeChoices} />
        <TextField name="data.otherPpe" label="Other PPE" />
      </TitledGroup>
      <CrewList name="data.workers" title="Workers" rowKind={workerRowKind} />
    </Page>
  );
}
