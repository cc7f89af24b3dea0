import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { CompactRowList, useRowList, type RowKind } from '../../../../components';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { CheckLabelField, checkRowMessages } from '../../checks/CheckLabelField';
import { CheckLine } from '../../checks/CheckLine';
import { checkResultLabels } from '../../checks/domain/checkResults';
import { PassTheRestButton } from '../../checks/PassTheRestButton';
import type { EquipmentCheck } from '../domain/StartupData';

const checkRowKind: RowKind<EquipmentCheck> = {
  messages: checkRowMessages,
  cells: ['label'],
  Fields: CheckLabelField,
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
