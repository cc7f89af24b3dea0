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
import { useAddenda } from '../hooks/useAddenda';
import { AddendumOffer } from './AddendumOffer';
import { AddendumSection } from './AddendumSection';
import { HazardList } from './HazardList';

const optionalFieldNames = [
  'data.time',
  'data.permits',
  'data.musterPoint',
  'data.emergencyContact',
  'data.nearestHospital',
];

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
  const { entries, addAddendum, removeAddendum } = useAddenda();
  const ppeChoices = ppeVocabulary.options.map(value => ({ value, label: resolveText(value) }));
  return (
    <Page>
      <AddendumOffer onAdd={addAddendum} />
      <TitledGroup title={t(msg`Work`)}>
        <TextField name="data.task" label={t(msg`Task`)} multiline limit={limits.cellCharacters} />
        <TextField name="data.location" label={t(msg`Location`)} />
        <MoreDetails names={optionalFieldNames}>
          <TimeOfDayField name="data.time" />
          <TextField name="data.permits" label={t(msg`Permits`)} />
          <TextField name="data.musterPoint" label={t(msg`Muster point`)} />
          <TextField name="data.emergencyContact" label={t(msg`Emergency contact`)} />
          <TextField name="data.nearestHospital" label={t(msg`Nearest hospital`)} />
        </MoreDetails>
      </TitledGroup>
      <HazardList />
      <TitledGroup title={t(msg`Protective equipment`)}>
        <TicksField name="data.ppe" label={t(msg`PPE`)} unlabelled choices={ppeChoices} />
        <TextField name="data.otherPpe" label={t(msg`Other PPE`)} />
      </TitledGroup>
      <CrewList name="data.workers" title={t(msg`Workers`)} rowKind={workerRowKind} />
      {entries.map((addendum, index) => (
        <AddendumSection
          key={addendum.id}
          {...addendum}
          index={index}
          onRemove={() => removeAddendum(index)}
        />
      ))}
    </Page>
  );
}
