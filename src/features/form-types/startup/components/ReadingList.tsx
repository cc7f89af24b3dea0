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
import { formatNumericInput } from '../../../../domain/services/numbers';
import { joinParts } from '../../../../domain/services/text';
import { readingUnits, type EquipmentReading } from '../domain/StartupData';

function ReadingFields({ name, title, removeButton }: RowFieldsProps): ReactElement {
  const [showRatedInputs, rated] = useWatch({ name: ['data.showRatedInputs', `${name}.rated`] });
  return (
    <>
      <RowLead button={removeButton}>
        <TextField
          name={`${name}.param`}
          label={title}
          spoken={`${title} parameter`}
          placeholder="Parameter"
        />
      </RowLead>
      <Cells>
        <NumberField
          name={`${name}.value`}
          kind="reading"
          label="Value"
          spoken={`${title} value`}
          className="grow basis-20"
        />
        <PickField
          name={`${name}.unit`}
          options={readingUnits}
          label="Unit"
          spoken={`${title} unit`}
          className="grow basis-36"
        />
        {(showRatedInputs || rated !== null) && (
          <NumberField
            name={`${name}.rated`}
            kind="reading"
            label="Rated"
            spoken={`${title} rated`}
            className="grow basis-20"
          />
        )}
      </Cells>
    </>
  );
}

const readingRowKind: RowKind<EquipmentReading> = {
  noun: 'Reading',
  cells: ['param', 'value', 'unit'],
  Fields: ReadingFields,
  blank: () => ({ param: '', value: null, unit: '', rated: null }),
  summary: ({ param, value, unit }) =>
    joinParts([param, joinParts([formatNumericInput(value), unit], ' ')]),
};

export function ReadingList(): ReactElement {
  return <RowList title="Readings" list={useRowList('data.readings', readingRowKind)} />;
}
