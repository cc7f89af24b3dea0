import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  MoreDetails,
  TextField,
  TitledGroup,
  type EditorSectionProps,
} from '../../../../components';
import { useLocale } from '../../../../hooks';
import { createCrewRowKind, CrewList } from '../../../signatures';
import { TimeOfDayField } from '../../TimeOfDayField';
import { TalkFields } from './TalkFields';

const attendeeRowKind = createCrewRowKind({
  messages: {
    addLabel: msg`Add attendee`,
    getTitle: rowNumber => msg`Attendee ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove attendee ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove attendee ${rowNumber}?`,
  },
  getNameLabel: rowNumber => msg`Attendee ${rowNumber} name`,
  companyField: {
    getLabel: rowNumber => msg`Attendee ${rowNumber} company`,
    getDetailsLabel: rowNumber => msg`Attendee ${rowNumber} more details`,
  },
});

export function ToolboxSection({ Page }: EditorSectionProps): ReactElement {
  const { t } = useLocale();
  return (
    <Page>
      <TitledGroup title={t(msg`Meeting`)}>
        <TalkFields />
        <TextField name="data.actions" label={t(msg`Actions`)} multiline />
        <MoreDetails names={['data.time', 'data.ledBy', 'data.concerns']}>
          <TimeOfDayField name="data.time" />
          <TextField
            name="data.ledBy"
            label={t(msg`Led by`)}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <TextField name="data.concerns" label={t(msg`Workers’ concerns`)} multiline />
        </MoreDetails>
      </TitledGroup>
      <CrewList name="data.attendees" title={t(msg`Attendees`)} rowKind={attendeeRowKind} />
    </Page>
  );
}
