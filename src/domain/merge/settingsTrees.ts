import equal from 'fast-deep-equal';
import { blankCompany, type Company } from '../entities/Company';
import { blankProject, type JobProject } from '../entities/JobProject';
import type { ChangeHistory } from '../entities/VersionVector';
import { createReplica, toFieldMap, type RecordTree, type Replica } from './RecordTree';
import { stampChanges } from './stampChanges';

/** How a record divides into parts. A field that it does not name is one part, or a list by id. */
export interface TreeLayout<Value> {
  /** A field with its value in `blank` never beats a concurrent value. */
  blank: Value;
  /** Never merged. */
  localFields: (keyof Value)[];
  /** Merged key by key. */
  mapFields: (keyof Value)[];
  /** Fields that are valid only together, so each group is one part. */
  groups: Record<string, (keyof Value)[]>;
}

export const companyLayout: TreeLayout<Company> = {
  blank: blankCompany,
  localFields: [
    'yourName',
    'initials',
    'phoneId',
    'startingNumbers',
    'crashReports',
    'firstLetterhead',
    'fallbackCurrency',
  ],
  mapFields: ['prefixes'],
  groups: {
    logo: ['logoUri', 'logoAspect'],
    taxes: ['taxName', 'defaultTaxPct', 'taxOnLabour', 'secondTax'],
  },
};

export const projectLayout: TreeLayout<JobProject> = {
  blank: blankProject('', new Date(0)),
  localFields: ['id', 'createdAt'],
  mapFields: ['lastRecipients', 'standingRecipients'],
  groups: {},
};

export const pickFields = <Value>(value: Value, fields: (keyof Value)[]): Partial<Value> =>
  Object.fromEntries(fields.map(field => [field, value[field]])) as Partial<Value>;

function buildTree<Value extends ChangeHistory>(
  value: Value,
  { blank, localFields, mapFields, groups }: TreeLayout<Value>,
): RecordTree {
  const tree: RecordTree = new Map();
  const excludedFields = [
    'versionVector',
    'changeStamps',
    ...localFields,
    ...Object.values(groups).flat(),
  ];
  for (const field of Object.keys(value) as (keyof Value & string)[]) {
    if (mapFields.includes(field)) {
      tree.set(field, toFieldMap(value[field] as object));
    } else if (!excludedFields.includes(field)) {
      const isDefault = !Array.isArray(value[field]) && equal(value[field], blank[field]);
      tree.set(field, isDefault ? undefined : value[field]);
    }
  }
  for (const [name, fields] of Object.entries(groups)) {
    const group = pickFields(value, fields);
    tree.set(name, equal(group, pickFields(blank, fields)) ? undefined : group);
  }
  return tree;
}

export const toSettingsReplica = <Value extends ChangeHistory>(
  value: Value,
  layout: TreeLayout<Value>,
): Replica => createReplica(buildTree(value, layout), value);

const listDefinedEntries = (tree: RecordTree): [string, unknown][] =>
  [...tree].filter(([, part]) => part !== undefined);

/** The inverse of `toSettingsReplica`. The local fields come from `local`. */
export function fromSettingsReplica<Value extends ChangeHistory>(
  { tree, versionVector, changeStamps }: Replica,
  local: Value,
  { blank, localFields, groups }: TreeLayout<Value>,
): Value {
  const value = { ...blank, ...pickFields(local, localFields), versionVector, changeStamps };
  for (const [key, part] of listDefinedEntries(tree)) {
    const fieldValue = part instanceof Map ? Object.fromEntries(listDefinedEntries(part)) : part;
    Object.assign(value, key in groups ? fieldValue : { [key]: fieldValue });
  }
  return value;
}

/**
 * Returns `changed` with its differences from `latest` stamped. Each part takes a writer of its own,
 * so that a setup file can withhold one part and still account for the others.
 */
export function stampSettings<Value extends ChangeHistory>(
  latest: Value,
  changed: Value,
  layout: TreeLayout<Value>,
  newId: () => string,
): Value {
  return {
    ...changed,
    ...stampChanges(toSettingsReplica(latest, layout), buildTree(changed, layout), newId),
  };
}
