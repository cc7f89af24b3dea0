import { msg } from '@lingui/core/macro';
import { useFormContext, useWatch } from 'react-hook-form';
import { useAskUser, useFieldWriter } from '../../../../components';
import type { FormEdits } from '../../../../domain/entities/FieldForm';
import { limits } from '../../../../domain/limits';
import { useLocale } from '../../../../hooks';
import {
  applyEquipmentTemplate,
  listAppliedOptions,
  toggleRooftopOption,
} from '../domain/applyEquipmentTemplate';
import type { EquipmentType, RooftopOption } from '../domain/equipmentTemplates';
import type { StartupData } from '../domain/StartupData';

interface EquipmentTemplateModel {
  selectedType: EquipmentType | '';
  appliedOptions: RooftopOption[];
  selectType(type: EquipmentType): void;
  toggleOption(option: RooftopOption): void;
}

export function useEquipmentTemplate(): EquipmentTemplateModel {
  const { t } = useLocale();
  const { getValues } = useFormContext<FormEdits<StartupData>>();
  const writeFields = useFieldWriter();
  const askUser = useAskUser();

  const writeTemplateFields = (data: StartupData): void => {
    if (Math.max(data.readings.length, data.checks.length) > limits.rows) {
      askUser({
        title: t(msg`No room for those rows`),
        message: t(msg`A list can hold up to ${{ maxRowCount: limits.rows }} rows.`),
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

  return {
    selectedType: useWatch({ name: 'data.equipmentType' }),
    appliedOptions: useWatch({ name: 'data', compute: listAppliedOptions }),
    selectType: type => writeTemplateFields(applyEquipmentTemplate(getValues('data'), type)),
    toggleOption: option => writeTemplateFields(toggleRooftopOption(getValues('data'), option)),
  };
}
