import { msg } from '@lingui/core/macro';
import {
  useAskUser,
  useDerivedFieldValue,
  useFieldStore,
  useFieldValue,
  useFieldWriter,
} from '../../../../components';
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
  const { getValue } = useFieldStore();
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
    selectedType: useFieldValue('data.equipmentType'),
    appliedOptions: useDerivedFieldValue(['data'], listAppliedOptions),
    selectType: type => writeTemplateFields(applyEquipmentTemplate(getValue('data'), type)),
    toggleOption: option => writeTemplateFields(toggleRooftopOption(getValue('data'), option)),
  };
}
