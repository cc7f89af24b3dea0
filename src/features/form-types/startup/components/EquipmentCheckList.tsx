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
import { joinParts } from '../../../../domain/services/text';
import { checkResultLabels, type EquipmentCheck } from '../domain/StartupData';

const resultChoices = choicesOf(checkResultLabels);

function CheckFields({ name, title, removeButton }: RowFieldsProps): ReactElement {
  return (
    <>
      <RowLead button={removeButton}>
        <TextField
          name={`${name}.label`}
          label={title}
          spoken={`${title} label`}
          placeholder="What to check"
        />
      </RowLead>
      <ChoiceField
        name={`${name}.result`}
        label={`${title} result`}
        unlabelled
        clearable
        choices={resultChoices}
        alarmValue="fail"
      />
    </>
  );
}

const checkRowKind: RowKind<EquipmentCheck> = {
  noun: 'Check',
  cells: ['label'],
  Fields: CheckFields,
  blank: () => ({ label: '', result: null }),
  summary: ({ label, result }) => joinParts([label, result && checkResultLabels[result]]),
};

export function EquipmentCheckList(): ReactElement {
  return <RowList title="Checks" list={useRowList('data.checks', checkRowKind)} />;
}
