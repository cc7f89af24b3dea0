import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Cells,
  NumberField,
  PickField,
  RowLead,
  RowList,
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

function ReadingFields({ name, title, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  const [showRatedInputs, rated] = useWatch({ name: ['data.showRatedInputs', `${name}.rated`] });
  return (
    <>
      <RowLead button={removeButton}>
        <TextField
          name={`${name}.param`}
          label={title}
          spoken={t(msg`Reading ${rowNumber} parameter`)}
          placeholder={t(msg`Parameter`)}
        />
      </RowLead>
      <Cells>
        <NumberField
          name={`${name}.value`}
          kind="reading"
          label={t(msg`Value`)}
          spoken={t(msg`Reading ${rowNumber} value`)}
          className="grow basis-20"
        />
        <PickField
          name={`${name}.unit`}
          options={readingUnitOptions}
          label={t(msg`Unit`)}
          spoken={t(msg`Reading ${rowNumber} unit`)}
          className="grow basis-36"
        />
        {(showRatedInputs || rated !== null) && (
          <NumberField
            name={`${name}.rated`}
            kind="reading"
            label={t(msg`Rated`)}
            spoken={t(msg`Reading ${rowNumber} rated`)}
            className="grow basis-20"
          />
        )}
      </Cells>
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
  cells: ['param', 'value', 'unit'],
  Fields: ReadingFields,
  blank: () => ({ param: '', value: null, unit: '', rated: null }),
  summary: ({ param, value, unit }, { locale, resolveText }) =>
    joinParts([
      resolveText(param),
      joinParts([formatNumericInput(value, locale), resolveText(unit)], ' '),
    ]),
};

export function ReadingList(): ReactElement {
  const { t } = useLocale();
  return <RowList title={t(msg`Readings`)} list={useRowList('data.readings', readingRowKind)} />;
}
