import { msg } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pill, PillGroup, SelectBox, useChoices, useEditorScope } from '../../../../components';
import type { Message } from '../../../../domain/locale';
import { useLocale } from '../../../../hooks';
import type { EquipmentType, RooftopOption } from '../domain/equipmentTemplates';
import { equipmentVocabulary } from '../domain/startupVocabularies';
import { useEquipmentTemplate } from '../hooks/useEquipmentTemplate';

const optionLabels: Record<RooftopOption, Message> = {
  gasHeat: msg`Gas heat`,
  secondCircuit: msg`Second circuit`,
};

export function EquipmentTypeField(): ReactElement {
  const { t } = useLocale();
  const { resolveText } = useEditorScope();
  const { selectedType, appliedOptions, selectType, toggleOption } = useEquipmentTemplate();
  const optionChoices = useChoices(optionLabels);
  const typeChoices = Object.entries(equipmentVocabulary.entries).map(([type, name]) => ({
    value: type as EquipmentType,
    label: resolveText(name),
  }));

  return (
    <>
      <SelectBox
        label={t(msg`Equipment type`)}
        hint={t(msg`Fills in the usual readings and checks`)}
        choices={typeChoices}
        value={selectedType || null}
        onChange={selectType}
      />
      {selectedType === 'rooftop' && (
        <PillGroup name={t(msg`Rooftop options`)}>
          {optionChoices.map(({ value, label }) => (
            <Pill
              key={value}
              role="checkbox"
              label={label}
              on={appliedOptions.includes(value)}
              leadingIcon={appliedOptions.includes(value) ? Check : Plus}
              onPress={() => toggleOption(value)}
            />
          ))}
        </PillGroup>
      )}
    </>
  );
}
