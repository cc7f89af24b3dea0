import { foldText } from '../../../../domain/services/text';
import {
  equipmentTemplates,
  type EquipmentTemplate,
  type EquipmentType,
} from './equipmentTemplates';
import type { StartupData } from './StartupData';

const templatesByType: Record<string, EquipmentTemplate> = equipmentTemplates;

const isSameLabel = (first: string, second: string): boolean =>
  foldText(first.trim()) === foldText(second.trim());

/**
 * Appends the missing rows of `equipmentType`'s template, without values or results. Removes only
 * rows that the previous template added and the user has not modified.
 */
export function applyEquipmentTemplate(
  data: StartupData,
  equipmentType: EquipmentType,
): StartupData {
  if (equipmentType === data.equipmentType) {
    return data;
  }
  const previousTemplate = templatesByType[data.equipmentType];
  const template = equipmentTemplates[equipmentType];

  const retainedReadings = data.readings.filter(
    ({ param, value, unit, rated }) =>
      value !== null || rated !== null || previousTemplate?.readings[param] !== unit,
  );
  const addedReadings = Object.entries(template.readings)
    .filter(([param]) => !retainedReadings.some(reading => isSameLabel(reading.param, param)))
    .map(([param, unit]) => ({ param, value: null, unit, rated: null }));

  const retainedChecks = data.checks.filter(
    ({ label, result }) => result !== null || !previousTemplate?.checks.includes(label),
  );
  const addedChecks = template.checks
    .filter(label => !retainedChecks.some(check => isSameLabel(check.label, label)))
    .map(label => ({ label, result: null }));

  const hasCustomName = data.equipment.trim() !== '' && data.equipment !== data.equipmentType;
  return {
    ...data,
    equipmentType,
    equipment: hasCustomName ? data.equipment : equipmentType,
    readings: [...retainedReadings, ...addedReadings],
    checks: [...retainedChecks, ...addedChecks],
  };
}
