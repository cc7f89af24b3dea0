import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  CompactRowList,
  RowLead,
  TextField,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { CheckLine } from '../../checks/CheckLine';
import { checkResultLabels } from '../../checks/domain/checkResults';
import { PassTheRestButton } from '../../checks/PassTheRestButton';
import type { EquipmentCheck } from '../domain/StartupData';

function CheckFields({ name, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  return (
    <RowLead button={removeButton}>
      <TextField
        name={`${name}.label`}
        label={t(msg`What to check`)}
        spoken={t(msg`Check ${rowNumber} label`)}
      />
    </RowLead>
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
  const list = useRowList('data.checks', checkRowKind);
  return (
    <CompactRowList title={t(msg`Checks`)} list={list} Line={CheckLine}>
      {list.keys.length > 0 && <PassTheRestButton name={list.name} />}
    </CompactRowList>
  );
}
