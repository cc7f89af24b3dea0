import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  MoreDetails,
  TextField,
  TicksField,
  TitledGroup,
  useEditorScope,
  type EditorSectionProps,
} from '../../../../components';
import { limits } from '../../../../domain/limits';
import { useLocale } from '../../../../hooks';
import { createCrewRowKind, CrewList } from '../../../signatures';
import { TimeOfDayField } from '../../TimeOfDayField';
import { ppeVocabulary } from '../domain/ppeVocabulary';
import { HazardList } from './HazardList';

const workerRowKind = createCrewRowKind({
  messages: {
    addLabel: msg`Add worker`,
    getTitle: rowNumber => msg`Worker ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove worker ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove worker ${rowNumber}?`,
  },
  getNameLabel: rowNumber => msg`Worker ${rowNumber} name`,
});

export function HazardSection({ Page }: EditorSectionProps): ReactElement {
  const { t } = useLocale();
  const { resolveText } = useEditorScope();
  const ppeChoices = ppeVocabulary.options.map(value => ({ value, label: resolveText(value) }));
  return (
    <Page>
      <TitledGroup title={t(msg`Work`)}>
        <TextField name="data.task" label={t(msg`Task`)} multiline limit={limits.cellCharacters} />
        <TextField name="data.location" label={t(msg`Location`)} />
        <MoreDetails names={['data.time', 'data.musterPoint', 'data.emergencyContact']}>
          <TimeOfDayField name="data.time" />
          <TextField name="data.musterPoint" label={t(msg`Muster point`)} />
          <TextField name="data.emergencyContact" label={t(msg`Emergency contact`)} />
        </MoreDetails>
      </TitledGroup>
      <HazardList />
      <TitledGroup title={t(msg`Protective equipment`)}>
        <TicksField name="data.ppe" label={t(msg`PPE`)} unlabelled choices={ppeChoices} />
        <TextField name="data.otherPpe" label={t(msg`Other PPE`)} />
      </TitledGroup>
      <CrewList name="data.workers" title={t(msg`Workers`)} rowKind={workerRowKind} />
    </Page>
  );
}
