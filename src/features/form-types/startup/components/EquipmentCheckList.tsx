import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  ChoiceField,
  RowLead,
  RowList,
  TextField,
  useChoices,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { checkResultLabels, type EquipmentCheck } from '../domain/StartupData';

function CheckFields({ name, title, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  const resultChoices = useChoices(checkResultLabels);
  return (
    <>
      <RowLead button={removeButton}>
        <TextField
          name={`${name}.label`}
          label={title}
          spoken={t(msg`Check ${rowNumber} label`)}
          placeholder={t(msg`What to check`)}
        />
      </RowLead>
      <ChoiceField
        name={`${name}.result`}
        label={t(msg`Check ${rowNumber} result`)}
        unlabelled
        clearable
        choices={resultChoices}
        alarmValue="fail"
      />
    </>
  );
}

const checkRowKind: RowKind<EquipmentCheck> = {
  messages: {
    addLabel: msg`Add check`,
    getTitle: rowNumber => msg`Check ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove check ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove check ${rowNumber}?`,
  },
  cells: ['label'],
  Fields: CheckFields,
  blank: () => ({ label: '', result: null }),
  summary: ({ label, result }, { locale, resolveText }) =>
    joinParts([resolveText(label), result && locale.t(checkResultLabels[result])]),
};

export function EquipmentCheckList(): ReactElement {
  const { t } = useLocale();
  return <RowList title={t(msg`Checks`)} list={useRowList('data.checks', checkRowKind)} />;
}
