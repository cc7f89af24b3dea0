import type { readingUnits } from './readingUnits';
import type {
  checkVocabulary,
  equipmentVocabulary,
  readingVocabulary,
} from './startupVocabularies';

export type EquipmentType = keyof typeof equipmentVocabulary.entries;

/** Vocabulary entries by name, in display order. */
export interface EquipmentTemplate {
  readings: [parameter: keyof typeof readingVocabulary.entries, unit: keyof typeof readingUnits][];
  checks: (keyof typeof checkVocabulary.entries)[];
}

function addCommonRows({ readings, checks }: EquipmentTemplate): EquipmentTemplate {
  return {
    readings: [
      ['voltsL1L2', 'volts'],
      ['voltsL2L3', 'volts'],
      ['voltsL1L3', 'volts'],
      ['controlVolts', 'volts'],
      ['motorAmps', 'amps'],
      ...readings,
    ],
    checks: [
      'noDamage',
      'shippingBracesOut',
      'clearances',
      'disconnectAndFuses',
      'terminalsTight',
      ...checks,
      'controlsWork',
      'panelsOn',
    ],
  };
}

export const equipmentTemplates: Record<EquipmentType, EquipmentTemplate> = {
  rooftop: addCommonRows({
    readings: [
      ['outdoorAir', 'fahrenheit'],
      ['returnAir', 'fahrenheit'],
      ['supplyAir', 'fahrenheit'],
      ['suctionPressure', 'psig'],
      ['liquidPressure', 'psig'],
      ['superheat', 'fahrenheit'],
      ['subcooling', 'fahrenheit'],
      ['compressorAmpsL1', 'amps'],
      ['compressorAmpsL2', 'amps'],
      ['compressorAmpsL3', 'amps'],
      ['externalStatic', 'inchesOfWater'],
      ['fanSpeed', 'rpm'],
    ],
    checks: [
      'curbSealed',
      'trapPrimed',
      'filters',
      'belts',
      'rotation',
      'crankcaseHeat',
      'economizer',
      'noLeaks',
    ],
  }),
  splitSystem: addCommonRows({
    readings: [
      ['suctionPressure', 'psig'],
      ['liquidPressure', 'psig'],
      ['superheat', 'fahrenheit'],
      ['subcooling', 'fahrenheit'],
      ['lineLength', 'foot'],
      ['vacuum', 'microns'],
      ['chargeAdded', 'ounces'],
    ],
    checks: ['pressureTest', 'valvesOpen', 'drain', 'defrost', 'backupHeat'],
  }),
  furnace: addCommonRows({
    readings: [
      ['inletGasPressure', 'inchesOfWater'],
      ['manifoldPressure', 'inchesOfWater'],
      ['temperatureRise', 'fahrenheit'],
      ['externalStatic', 'inchesOfWater'],
      ['flueCo', 'ppm'],
      ['flameSignal', 'microamps'],
    ],
    checks: ['leakTest', 'venting', 'combustionAir', 'limits'],
  }),
  airHandler: addCommonRows({
    readings: [
      ['airflow', 'cfm'],
      ['fanSpeed', 'rpm'],
      ['externalStatic', 'inchesOfWater'],
      ['filterDrop', 'inchesOfWater'],
      ['driveFrequency', 'hertz'],
    ],
    checks: ['wheelTurnsFree', 'rotation', 'belts', 'dampers', 'freezeStat', 'interlocks'],
  }),
  boiler: addCommonRows({
    readings: [
      ['waterIn', 'fahrenheit'],
      ['waterOut', 'fahrenheit'],
      ['inletPressure', 'psig'],
      ['outletPressure', 'psig'],
      ['flow', 'gpm'],
    ],
    checks: ['filledAndVented', 'reliefValve', 'lowWaterCutOff', 'alignment', 'strainer'],
  }),
  other: addCommonRows({ readings: [], checks: [] }),
};

export const rooftopOptions = ['gasHeat', 'secondCircuit'] as const;
export type RooftopOption = (typeof rooftopOptions)[number];

/** The rows that each option adds to a rooftop unit's. */
export const rooftopOptionTemplates: Record<RooftopOption, EquipmentTemplate> = {
  gasHeat: {
    readings: [
      ['inletGasPressure', 'inchesOfWater'],
      ['manifoldPressure', 'inchesOfWater'],
      ['temperatureRise', 'fahrenheit'],
      ['flueCo', 'ppm'],
      ['flameSignal', 'microamps'],
    ],
    checks: ['leakTest', 'venting', 'combustionAir', 'limits'],
  },
  secondCircuit: {
    readings: [
      ['circuit2SuctionPressure', 'psig'],
      ['circuit2LiquidPressure', 'psig'],
      ['circuit2Superheat', 'fahrenheit'],
      ['circuit2Subcooling', 'fahrenheit'],
      ['compressor2AmpsL1', 'amps'],
      ['compressor2AmpsL2', 'amps'],
      ['compressor2AmpsL3', 'amps'],
    ],
    checks: [],
  },
};
