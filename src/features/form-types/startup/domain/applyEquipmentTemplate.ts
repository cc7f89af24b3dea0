import equal from 'fast-deep-equal';
import type { BuiltInText } from '../../../../domain/entities/FormText';
import { matchesEntry } from '../../../../domain/services/matchesEntry';
import { isBlankCell } from '../../../../domain/services/text';
import {
  equipmentTemplates,
  rooftopOptions,
  rooftopOptionTemplates,
  type EquipmentTemplate,
  type EquipmentType,
  type RooftopOption,
} from './equipmentTemplates';
import { readingUnits } from './readingUnits';
import type { EquipmentCheck, EquipmentReading, StartupData } from './StartupData';
import { checkVocabulary, equipmentVocabulary, readingVocabulary } from './startupVocabularies';

/** A template's row, and the test for a report's row with the same label. */
interface Preset<Row> {
  blankRow: Row;
  matchesRow(row: Row): boolean;
}

const listReadingPresets = ({ readings }: EquipmentTemplate): Preset<EquipmentReading>[] =>
  readings.map(([name, unit]) => {
    const param = readingVocabulary.entries[name];
    return {
      blankRow: { param, value: null, unit: readingUnits[unit], rated: null },
      matchesRow: row => matchesEntry(row.param, param, readingVocabulary),
    };
  });

const listCheckPresets = ({ checks }: EquipmentTemplate): Preset<EquipmentCheck>[] =>
  checks.map(name => {
    const label = checkVocabulary.entries[name];
    return {
      blankRow: { label, result: null },
      matchesRow: row => matchesEntry(row.label, label, checkVocabulary),
    };
  });

const removeUnmodifiedRows = <Row>(rows: Row[], presets: Preset<Row>[]): Row[] =>
  rows.filter(row => !presets.some(({ blankRow }) => equal(row, blankRow)));

const listMissingRows = <Row>(rows: Row[], presets: Preset<Row>[]): Row[] =>
  presets.filter(({ matchesRow }) => !rows.some(matchesRow)).map(({ blankRow }) => blankRow);

/** The rows of `presets` in their order, followed by the other `rows` in theirs. */
function arrangeRows<Row>(rows: Row[], presets: Preset<Row>[]): Row[] {
  const presetRows = presets.map(({ blankRow, matchesRow }) => rows.find(matchesRow) ?? blankRow);
  return [...presetRows, ...rows.filter(row => !presetRows.includes(row))];
}

const removeTemplate = (data: StartupData, template: EquipmentTemplate): StartupData => ({
  ...data,
  readings: removeUnmodifiedRows(data.readings, listReadingPresets(template)),
  checks: removeUnmodifiedRows(data.checks, listCheckPresets(template)),
});

const isEquipmentType = (type: string): type is EquipmentType =>
  Object.keys(equipmentTemplates).includes(type);

/** Removes the name and the rows that the report's type filled in, unless the user modified them. */
function clearEquipmentType(data: StartupData): StartupData {
  const type = data.equipmentType;
  if (!isEquipmentType(type)) {
    return data;
  }
  const typeName: BuiltInText = equipmentVocabulary.entries[type];
  const optionTemplates = type === 'rooftop' ? Object.values(rooftopOptionTemplates) : [];
  return {
    ...[equipmentTemplates[type], ...optionTemplates].reduce(removeTemplate, data),
    equipment: equal(data.equipment, typeName) ? '' : data.equipment,
  };
}

/**
 * Fills in the rows of `equipmentType`'s template, without values or results. A row that the user
 * added or modified stays: at the template's position if it has that label, or else at the end.
 */
export function applyEquipmentTemplate(
  data: StartupData,
  equipmentType: EquipmentType,
): StartupData {
  if (equipmentType === data.equipmentType) {
    return data;
  }
  const { equipment, readings, checks } = clearEquipmentType(data);
  const template = equipmentTemplates[equipmentType];
  return {
    ...data,
    equipmentType,
    equipment: isBlankCell(equipment) ? equipmentVocabulary.entries[equipmentType] : equipment,
    readings: arrangeRows(readings, listReadingPresets(template)),
    checks: arrangeRows(checks, listCheckPresets(template)),
  };
}

function listMissingOptionRows(
  { readings, checks }: StartupData,
  option: RooftopOption,
): Pick<StartupData, 'readings' | 'checks'> {
  const template = rooftopOptionTemplates[option];
  return {
    readings: listMissingRows(readings, listReadingPresets(template)),
    checks: listMissingRows(checks, listCheckPresets(template)),
  };
}

/** The options whose rows are all on the report. */
export const listAppliedOptions = (data: StartupData): RooftopOption[] =>
  rooftopOptions.filter(option => {
    const { readings, checks } = listMissingOptionRows(data, option);
    return readings.length + checks.length === 0;
  });

/** Appends the missing rows of `option`. If there are none, removes its unmodified rows. */
export function toggleRooftopOption(data: StartupData, option: RooftopOption): StartupData {
  if (listAppliedOptions(data).includes(option)) {
    return removeTemplate(data, rooftopOptionTemplates[option]);
  }
  const { readings, checks } = listMissingOptionRows(data, option);
  return {
    ...data,
    readings: [...data.readings, ...readings],
    checks: [...data.checks, ...checks],
  };
}
