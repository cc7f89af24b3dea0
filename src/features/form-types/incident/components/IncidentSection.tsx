import { msg } from '@lingui/core/macro';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Callout,
  ChoiceField,
  DateField,
  PickField,
  TextField,
  TitledGroup,
  useChoices,
  useDerivedFieldValue,
  useFieldValue,
  useScrollOnFocusRequest,
  type EditorSectionProps,
} from '../../../../components';
import { isBlankCell } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { TimeOfDayField } from '../../TimeOfDayField';
import {
  incidentKindNames,
  incidentLabels as labels,
  regulatorNotice,
  treatmentVocabulary,
} from '../domain/IncidentData';
import { CorrectiveActionList } from './CorrectiveActionList';

const fieldNamesByKind = {
  injury: ['data.injury', 'data.injurySource', 'data.treatment', 'data.treatmentLocation'],
  damage: ['data.damage'],
};

/** Shown for an incident of `kind`, and for any other once its fields have a value, since that prints. */
function KindGroup({
  kind,
  children,
}: {
  kind: keyof typeof fieldNamesByKind;
  children: ReactNode;
}): ReactNode {
  const { t } = useLocale();
  const isSelected = useFieldValue('data.kind') === kind;
  const hasValue = useDerivedFieldValue(
    fieldNamesByKind[kind],
    (...values: unknown[]) => !values.every(isBlankCell),
  );
  // Never reset, so that the fields do not unmount when the user clears the last one.
  const [hadValue, setHadValue] = useState(false);
  if (hasValue && !hadValue) {
    setHadValue(true);
  }
  return (
    (isSelected || hadValue) && (
      <TitledGroup title={t(incidentKindNames[kind])}>{children}</TitledGroup>
    )
  );
}

function IncidentDateField(): ReactElement {
  const { t } = useLocale();
  return (
    <View ref={useScrollOnFocusRequest('data.occurredOn')}>
      <DateField name="data.occurredOn" label={t(labels.occurredOn)} />
    </View>
  );
}

export function IncidentSection({ Page }: EditorSectionProps): ReactElement {
  const { t } = useLocale();
  const kindChoices = useChoices(incidentKindNames);
  return (
    <Page>
      <Callout icon={Info} text={t(regulatorNotice)} />
      <TitledGroup title={t(msg`Incident`)}>
        <ChoiceField name="data.kind" label={t(labels.kind)} choices={kindChoices} />
        <IncidentDateField />
        <TimeOfDayField name="data.time" />
        <TextField name="data.location" label={t(labels.location)} />
        <TextField
          name="data.people"
          label={t(labels.people)}
          placeholder={t(msg`Name, trade and employer`)}
          multiline
        />
        <TextField name="data.activity" label={t(labels.activity)} multiline />
        <TextField name="data.description" label={t(labels.description)} multiline />
      </TitledGroup>
      <KindGroup kind="injury">
        <TextField name="data.injury" label={t(labels.injury)} multiline />
        <TextField name="data.injurySource" label={t(labels.injurySource)} />
        <PickField
          name="data.treatment"
          label={t(labels.treatment)}
          options={treatmentVocabulary.options}
          autoCapitalize="sentences"
          autoCorrect
        />
        <TextField name="data.treatmentLocation" label={t(labels.treatmentLocation)} />
      </KindGroup>
      <KindGroup kind="damage">
        <TextField name="data.damage" label={t(labels.damage)} multiline />
      </KindGroup>
      <TitledGroup title={t(msg`Investigation`)}>
        <TextField
          name="data.witnesses"
          label={t(labels.witnesses)}
          placeholder={t(msg`Names and phone numbers`)}
          multiline
        />
        <TextField name="data.cause" label={t(labels.cause)} multiline />
      </TitledGroup>
      <CorrectiveActionList />
    </Page>
  );
}
