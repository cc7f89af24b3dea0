export interface EquipmentTemplate {
  /** Maps each reading's parameter to its default unit, in display order. */
  readings: Record<string, string>;
  checks: string[];
}

function addCommonRows({ readings, checks }: EquipmentTemplate): EquipmentTemplate {
  return {
    readings: {
      'Volts L1–L2': 'V',
      'Volts L2–L3': 'V',
      'Volts L1–L3': 'V',
      'Control volts': 'V',
      'Motor amps': 'A',
      ...readings,
    },
    checks: [
      'No damage',
      'Shipping braces out',
      'Clearances',
      'Disconnect and fuses',
      'Terminals tight',
      ...checks,
      'Controls work',
      'Panels on',
    ],
  };
}

export const equipmentTemplates = {
  'Rooftop unit': addCommonRows({
    readings: {
      'Outdoor air': '°F',
      'Return air': '°F',
      'Supply air': '°F',
      'Suction pressure': 'psig',
      'Liquid pressure': 'psig',
      Superheat: '°F',
      Subcooling: '°F',
      'Compressor amps': 'A',
      'External static': 'in. w.c.',
      'Fan speed': 'RPM',
    },
    checks: [
      'Curb sealed',
      'Trap primed',
      'Filters',
      'Belts',
      'Rotation',
      'Crankcase heat',
      'Economizer',
      'No leaks',
    ],
  }),
  'Split system or heat pump': addCommonRows({
    readings: {
      'Suction pressure': 'psig',
      'Liquid pressure': 'psig',
      Superheat: '°F',
      Subcooling: '°F',
      'Line length': 'ft',
      Vacuum: 'microns',
      'Charge added': 'oz',
    },
    checks: ['Pressure test', 'Valves open', 'Drain', 'Defrost', 'Backup heat'],
  }),
  'Furnace or unit heater': addCommonRows({
    readings: {
      'Inlet gas pressure': 'in. w.c.',
      'Manifold pressure': 'in. w.c.',
      'Temperature rise': '°F',
      'External static': 'in. w.c.',
      'Flue CO': 'ppm',
      'Flame signal': 'µA',
    },
    checks: ['Leak test', 'Venting', 'Combustion air', 'Limits'],
  }),
  'Air handler or fan': addCommonRows({
    readings: {
      Airflow: 'CFM',
      'Fan speed': 'RPM',
      'External static': 'in. w.c.',
      'Filter drop': 'in. w.c.',
      'Drive frequency': 'Hz',
    },
    checks: ['Wheel turns free', 'Rotation', 'Belts', 'Dampers', 'Freeze stat', 'Interlocks'],
  }),
  'Boiler or pump': addCommonRows({
    readings: {
      'Water in': '°F',
      'Water out': '°F',
      'Inlet pressure': 'psig',
      'Outlet pressure': 'psig',
      Flow: 'GPM',
    },
    checks: ['Filled and vented', 'Relief valve', 'Low-water cut-off', 'Alignment', 'Strainer'],
  }),
  'Other equipment': addCommonRows({ readings: {}, checks: [] }),
};

export type EquipmentType = keyof typeof equipmentTemplates;
