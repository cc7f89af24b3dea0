import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { mergeVectors, type VersionVector } from '../../../domain/entities/VersionVector';
import { limits } from '../../../domain/limits';
import { formatInteger, type Message } from '../../../domain/locale';
import { foldText } from '../../../domain/services/text';

export const priceLimits = { entryCount: 20_000, fileBytes: 10_000_000 } as const;

/** In characters. They keep a page of entries far below the size limit of a stored value. */
export const maxFieldLengths = { description: 500, code: 100, unit: 50 } as const;

export const entryLimitMessage: Message = locale =>
  msg`The price list can hold up to ${{ limit: formatInteger(priceLimits.entryCount, locale) }} prices, and this would pass that.`;

export const priceFieldsSchema = z.object({
  kind: z.enum(['item', 'labour']),
  code: z.string().max(maxFieldLengths.code),
  description: z.string().max(maxFieldLengths.description),
  unit: z.string().max(maxFieldLengths.unit),
  /** The selling price of one unit, or of one hour of labour. */
  rate: z.number().min(0).max(limits.amount),
});
export type PriceFields = z.infer<typeof priceFieldsSchema>;
export type PriceKind = PriceFields['kind'];
export type PriceFieldName = keyof PriceFields;
export const priceFieldNames = priceFieldsSchema.keyof().options;

/** By field, the changes that set its current value. */
export type FieldVersions = Record<PriceFieldName, VersionVector>;

export interface PriceEntry extends PriceFields {
  /** Its first `getMatchKey`, so that two phones that add the same price give it the same id. */
  id: string;
  versions: FieldVersions;
}

export interface PriceList {
  /** Every change that the list has seen. An absent entry whose changes are all here was deleted. */
  vector: VersionVector;
  entries: PriceEntry[];
}

export const emptyPriceList: PriceList = { vector: {}, entries: [] };

export const getDescriptionKey = (description: string): string => `d:${foldText(description)}`;

/** Identifies a price by its code, or else by its description. */
export const getMatchKey = ({
  code,
  description,
}: Pick<PriceFields, 'code' | 'description'>): string =>
  code ? `c:${foldText(code)}` : getDescriptionKey(description);

export const hasSameFields = (first: PriceFields, second: PriceFields): boolean =>
  priceFieldNames.every(name => first[name] === second[name]);

export const buildFieldVersions = (
  getVersion: (name: PriceFieldName) => VersionVector,
): FieldVersions =>
  Object.fromEntries(priceFieldNames.map(name => [name, getVersion(name)])) as FieldVersions;

export interface PriceEdit {
  /** Absent for a new entry. */
  id?: string;
  fields: PriceFields;
}

/** Adds or changes entries, and records `changeVersion` on each field that changed. */
export function applyPriceEdits(
  list: PriceList,
  edits: PriceEdit[],
  changeVersion: VersionVector,
): PriceList {
  if (edits.length === 0) {
    return list;
  }
  const entriesById = new Map(list.entries.map(entry => [entry.id, entry]));
  const initialVersions = buildFieldVersions(() => changeVersion);
  const findUnusedId = (id: string): string => (entriesById.has(id) ? findUnusedId(`+${id}`) : id);

  for (const { fields, id = findUnusedId(getMatchKey(fields)) } of edits) {
    const previous = entriesById.get(id);
    const versions = previous
      ? buildFieldVersions(name =>
          previous[name] === fields[name] ? previous.versions[name] : changeVersion,
        )
      : initialVersions;
    entriesById.set(id, { ...fields, id, versions });
  }
  return { vector: mergeVectors(list.vector, changeVersion), entries: [...entriesById.values()] };
}
