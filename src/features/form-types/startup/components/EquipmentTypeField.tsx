import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { SelectBox, useAskUser, useEditorScope, useFieldWriter } from '../../../../components';
import type { FormEdits } from '../../../../domain/entities/FieldForm';
import { limits } from '../../../../domain/limits';
import { useLocale } from '../../../../hooks';
import { applyEquipmentTemplate } from '../domain/applyEquipmentTemplate';
import type { EquipmentType } from '../domain/equipmentTemplates';
import type { StartupData } from '../domain/StartupData';
import { equipmentVocabulary } from '../domain/startupVocabularies';

export function EquipmentTypeField(): ReactElement {
  const { t } = useLocale();
  const { resolveText } = useEditorScope();
  const typeChoices = Object.entries(equipmentVocabulary.entries).map(([type, name]) => ({
    value: type as EquipmentType,
    label: resolveText(name),
  }));
  const writeFields = useFieldWriter();
  const { getValues } = useFormContext<FormEdits<StartupData>>();
  const selectedType: EquipmentType | '' = useWatch({ name: 'data.equipmentType' });
  const askUser = useAskUser();

  const selectType = (equipmentType: EquipmentType): void => {
    const data = applyEquipmentTemplate(getValues('data'), equipmentType, resolveText);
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

  return (
    <SelectBox
      label={t(msg`Equipment type`)}
      hint={t(msg`Fills in the usual readings and checks`)}
      choices={typeChoices}
      value={selectedType || null}
      onChange={selectType}
    />
  );
}
