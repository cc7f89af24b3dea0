/** The part of AsyncStorage that the stores use. Android cannot read a value over about 2 MB. */
export interface KeyValuePort {
  /** At most 500 keys a call. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction. Overlapping calls may land in any order. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
