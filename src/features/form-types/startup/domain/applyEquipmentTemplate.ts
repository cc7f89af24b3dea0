import equal from 'fast-deep-equal';
import type { FormText } from '../../../../domain/entities/FormText';
import type { TextResolver } from '../../../../domain/services/builtInText';
import { foldText, isBlankCell } from '../../../../domain/services/text';
import { equipmentTemplates, type EquipmentType } from './equipmentTemplates';
import { readingUnits } from './readingUnits';
import type { StartupData } from './StartupData';
import { checkVocabulary, equipmentVocabulary, readingVocabulary } from './startupVocabularies';

type TemplateFields = Pick<StartupData, 'equipment' | 'readings' | 'checks'>;

const isEquipmentType = (type: string): type is EquipmentType =>
  Object.keys(equipmentTemplates).includes(type);

function buildTemplateFields(type: string): TemplateFields {
  if (!isEquipmentType(type)) {
    return { equipment: '', readings: [], checks: [] };
  }
  const { readings, checks } = equipmentTemplates[type];
  return {
    equipment: equipmentVocabulary.entries[type],
    readings: readings.map(([parameter, unit]) => ({
      param: readingVocabulary.entries[parameter],
      value: null,
      unit: readingUnits[unit],
      rated: null,
    })),
    checks: checks.map(name => ({ label: checkVocabulary.entries[name], result: null })),
  };
}

const excludeRows = <Row>(rows: Row[], excludedRows: Row[]): Row[] =>
  rows.filter(row => !excludedRows.some(excluded => equal(row, excluded)));

/**
 * Appends the missing rows of `equipmentType`'s template, without values or results. Removes only
 * rows that the previous template added and the user has not modified.
 */
export function applyEquipmentTemplate(
  data: StartupData,
  equipmentType: EquipmentType,
  resolveText: TextResolver,
): StartupData {
  if (equipmentType === data.equipmentType) {
    return data;
  }
  const previousTemplate = buildTemplateFields(data.equipmentType);
  const template = buildTemplateFields(equipmentType);
  const isSameLabel = (first: FormText, second: FormText): boolean =>
    foldText(resolveText(first).trim()) === foldText(resolveText(second).trim());

  const retainedReadings = excludeRows(data.readings, previousTemplate.readings);
  const addedReadings = template.readings.filter(
    ({ param }) => !retainedReadings.some(reading => isSameLabel(reading.param, param)),
  );
  const retainedChecks = excludeRows(data.checks, previousTemplate.checks);
  const addedChecks = template.checks.filter(
    ({ label }) => !retainedChecks.some(check => isSameLabel(check.label, label)),
  );
  const hasCustomName =
    !isBlankCell(data.equipment) && !equal(data.equipment, previousTemplate.equipment);

  return {
    ...data,
    equipmentType,
    equipment: hasCustomName ? data.equipment : template.equipment,
    readings: [...retainedReadings, ...addedReadings],
    checks: [...retainedChecks, ...addedChecks],
  };
}
