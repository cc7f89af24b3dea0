import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  CompactRowList,
  PickField,
  RowLead,
  TextField,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { readingUnitOptions } from '../domain/readingUnits';
import type { EquipmentReading } from '../domain/StartupData';
import { ComputedReadings } from './ComputedReadings';
import { ReadingLine } from './ReadingLine';

function ReadingFields({ name, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <TextField
        name={`${name}.param`}
        label={t(msg`Parameter`)}
        spoken={t(msg`Reading ${rowNumber} parameter`)}
      />
      <RowLead button={removeButton}>
        <PickField
          name={`${name}.unit`}
          options={readingUnitOptions}
          label={t(msg`Unit`)}
          spoken={t(msg`Reading ${rowNumber} unit`)}
        />
      </RowLead>
    </>
  );
}

const readingRowKind: RowKind<EquipmentReading> = {
  messages: {
    addLabel: msg`Add reading`,
    getTitle: rowNumber => msg`Reading ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove reading ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove reading ${rowNumber}?`,
  },
  cells: ['param', 'unit'],
  Fields: ReadingFields,
  blank: () => ({ param: '', value: null, unit: '', rated: null }),
  summary: ({ param, value, rated, unit }, { locale, resolveText }) =>
    joinParts([
      resolveText(param),
      joinParts([formatNumericInput(value ?? rated, locale), resolveText(unit)], ' '),
    ]),
};

export function ReadingList(): ReactElement {
  const { t } = useLocale();
  return (
    <CompactRowList
      title={t(msg`Readings`)}
      list={useRowList('data.readings', readingRowKind)}
      Line={ReadingLine}
      footer={<ComputedReadings />}
    />
  );
}
