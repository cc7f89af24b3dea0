import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { SelectBox, useAskUser, useFieldWriter } from '../../../../components';
import type { FormEdits } from '../../../../domain/entities/FieldForm';
import { limits } from '../../../../domain/limits';
import { applyEquipmentTemplate } from '../domain/applyEquipmentTemplate';
import { equipmentTemplates, type EquipmentType } from '../domain/equipmentTemplates';
import type { StartupData } from '../domain/StartupData';

const typeChoices = Object.keys(equipmentTemplates).map(type => ({
  value: type as EquipmentType,
  label: type,
}));

export function EquipmentTypeField(): ReactElement {
  const writeFields = useFieldWriter();
  const { getValues } = useFormContext<FormEdits<StartupData>>();
  const selectedType: EquipmentType | '' = useWatch({ name: 'data.equipmentType' });
  const askUser = useAskUser();

  const selectType = (equipmentType: EquipmentType): void => {
    const data = applyEquipmentTemplate(getValues('data'), equipmentType);
    if (Math.max(data.readings.length, data.checks.length) > limits.rows) {
      askUser({
        title: 'No room for those rows',
        message: `A list can hold up to ${limits.rows} rows.`,
      });
      return;
    }
    writeFields({
      'data.equipmentType': data.equipmentType,
      'data.equipment': data.equipment,
      'data.readings': data.readings,
      'data.checks': data.checks,
    });
  };

  return (
    <SelectBox
      label="Equipment type"
      hint="Fills in the usual readings and checks"
      choices={typeChoices}
      value={selectedType || null}
      onChange={selectType}
    />
  );
}
