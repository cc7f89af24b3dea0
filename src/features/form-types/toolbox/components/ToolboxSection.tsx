import type { ReactElement } from 'react';
import {
  MoreDetails,
  PickField,
  TextField,
  TitledGroup,
  type EditorSectionProps,
} from '../../../../components';
import { createCrewRowKind, CrewList } from '../../../signatures';
import { commonHazards } from '../../commonHazards';
import { TimeOfDayField } from '../../TimeOfDayField';
import { TalkingPointButton } from './TalkingPointButton';

const topics = commonHazards.map(({ hazard }) => hazard);
const attendeeRowKind = createCrewRowKind({ noun: 'Attendee', hasCompany: true });

export function ToolboxSection({ Page }: EditorSectionProps): ReactElement {
  return (
    <Page>
      <TitledGroup title="Meeting">
        <PickField
          name="data.topic"
          label="Topic"
          options={topics}
          placeholder="Type or pick a topic"
          autoCapitalize="sentences"
          autoCorrect
        />
        <TextField name="data.notes" label="Discussion notes" multiline />
        <TalkingPointButton />
        <TextField name="data.actions" label="Actions" multiline />
        <MoreDetails names={['data.time', 'data.ledBy', 'data.concerns']}>
          <TimeOfDayField name="data.time" />
          <TextField name="data.ledBy" label="Led by" autoCapitalize="words" autoCorrect={false} />
          <TextField name="data.concerns" label="Workers’ concerns" multiline />
        </MoreDetails>
      </TitledGroup>
      <CrewList name="data.attendees" title="Attendees" rowKind={attendeeRowKind} />
    </Page>
  );
}
