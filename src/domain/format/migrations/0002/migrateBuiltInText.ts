import * as keys from './textKeys';

/** By form type, the fields that could hold built-in text. `*` stands for each item of an array. */
const keyTablesByType: Record<string, Record<string, keys.KeyTable>> = {
  hazard: { 'hazards.*.hazard': keys.hazard, 'hazards.*.control': keys.control, 'ppe.*': keys.ppe },
  toolbox: { topic: keys.hazard },
  workOrder: { 'items.*.unit': keys.unit, terms: keys.terms },
  order: {
    'lines.*.unit': keys.unit,
    material: keys.material,
    liner: keys.liner,
    'fittings.*.gauge': keys.gauge,
    'fittings.*.inletEnd': keys.ductEnd,
    'fittings.*.outletEnd': keys.ductEnd,
    'fittings.*.branchEnd': keys.ductEnd,
  },
  startup: {
    equipment: keys.equipment,
    'readings.*.param': keys.reading,
    'readings.*.unit': keys.readingUnit,
    'checks.*.label': keys.check,
  },
};

type Fields = Record<string, unknown>;

/** Returns a copy of `value` in which `convert` has replaced each string at the path. */
function convertAtPath(
  value: unknown,
  [name, ...rest]: string[],
  convert: (text: string) => unknown,
): unknown {
  if (name === undefined) {
    return typeof value === 'string' ? convert(value) : value;
  }
  if (name === '*') {
    return (value as unknown[]).map(item => convertAtPath(item, rest, convert));
  }
  const fields = value as Fields;
  return { ...fields, [name]: convertAtPath(fields[name], rest, convert) };
}

/** `source` is blank, or such as "Quote WO-0006 Rev 1". */
function migrateSource(source: string): unknown {
  const [, name, number] = /^(Work Order|Quote) (.+)$/.exec(source) ?? [];
  return name ? { kind: name === 'Quote' ? 'quote' : 'workOrder', number } : source;
}

const migrateEquipmentType = (name: string): string =>
  keys.equipment.get(name)?.replace('equipment.', '') ?? '';

/** Replaces English pick-list text with keys. `wording` holds the words that each key replaced. */
export function migrateBuiltInText(
  type: string,
  format1Data: unknown,
): { data: unknown; wording: Fields } {
  const wording: Fields = {};
  let data = format1Data;
  for (const [path, keyTable] of Object.entries(keyTablesByType[type] ?? {})) {
    data = convertAtPath(data, path.split('.'), text => {
      const key = keyTable.get(text);
      if (!key) {
        return text;
      }
      wording[key] = { en: text, 'en-US': text };
      return { key };
    });
  }
  if (type === 'workOrder') {
    data = convertAtPath(data, ['source'], migrateSource);
  } else if (type === 'startup') {
    data = convertAtPath(data, ['equipmentType'], migrateEquipmentType);
  }
  return { data, wording };
}

/** An order's title stays as it is until its stale row is rebuilt, since the row lacks the fitting. */
export function migrateListTitle(type: string, title: string): unknown {
  const convertText = (text: string, keyTable: keys.KeyTable): unknown =>
    keyTable.has(text) ? { key: keyTable.get(text) } : text;
  if (type === 'startup') {
    return title.split(' · ').map(part => convertText(part, keys.equipment));
  }
  return type === 'toolbox' ? convertText(title, keys.hazard) : title;
}
