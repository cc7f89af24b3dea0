import type { ReactElement } from 'react';
import {
  ChoiceField,
  choicesOf,
  RowLead,
  RowList,
  TextField,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import { limits } from '../../../../domain/limits';
import { joinParts } from '../../../../domain/services/text';
import { riskNames, type HazardRow } from '../domain/HazardData';
import { HazardPickList } from './HazardPickList';

const riskChoices = choicesOf(riskNames);

function HazardFields({ name, title, removeButton }: RowFieldsProps): ReactElement {
  return (
    <>
      <RowLead button={removeButton}>
        <TextField
          name={`${name}.hazard`}
          label={title}
          spoken={`${title} description`}
          placeholder="What could cause harm"
        />
      </RowLead>
      <ChoiceField
        name={`${name}.risk`}
        label="Risk"
        spoken={`${title} risk`}
        choices={riskChoices}
        alarmValue="high"
        clearable
      />
      <TextField
        name={`${name}.control`}
        label="Control"
        spoken={`${title} control`}
        multiline
        limit={limits.cellCharacters}
      />
    </>
  );
}

const hazardRowKind: RowKind<HazardRow> = {
  noun: 'Hazard',
  cells: ['hazard', 'control'],
  Fields: HazardFields,
  blank: () => ({ hazard: '', risk: null, control: '' }),
  summary: ({ hazard, risk, control }) => joinParts([hazard, risk && riskNames[risk], control]),
};

export function HazardList(): ReactElement {
  const list = useRowList('data.hazards', hazardRowKind);
  return (
    <RowList title="Hazards" list={list}>
      <HazardPickList list={list} />
    </RowList>
  );
}
