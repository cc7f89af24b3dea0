import { z } from 'zod';
import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import { baseLanguageSchema, type BaseLanguage } from '../../../domain/locale';
import type { ValueStore } from '../../../domain/repositories/ValueStore';
import { normalizeName } from '../../../domain/services/signing';
import { shorten } from '../../../domain/services/text';

/** Keeps the stored list far below its 1 MB limit. The least recently chosen entries are dropped. */
const maxEntryCount = 1000;
const maxNameLength = 100;

const entriesSchema = z.array(z.object({ name: z.string(), language: baseLanguageSchema }));
export type SignerLanguages = z.infer<typeof entriesSchema>;

const toEntryName = (signerName: string): string =>
  normalizeName(shorten(signerName, maxNameLength));

export function findSignerLanguage(
  entries: SignerLanguages,
  signerName: string,
): BaseLanguage | undefined {
  const name = toEntryName(signerName);
  return entries.find(entry => entry.name === name)?.language;
}

/** The language that each person chose on this phone's pad, by name. */
export class SignerLanguageStore {
  private readonly entryStore: ValueStore<SignerLanguages>;

  constructor({ openValue }: Pick<Core, 'openValue'>) {
    this.entryStore = openValue({
      key: 'signerLanguages',
      schema: entriesSchema,
      blank: [],
      disposable: true,
    });
  }

  /** Never rejects, since a failed read must not keep anyone from signing. */
  listLanguages(): Promise<SignerLanguages> {
    return this.entryStore.get().catch(() => []);
  }

  saveLanguage(signerName: string, language: BaseLanguage): Promise<SignerLanguages> {
    const name = toEntryName(signerName);
    return this.entryStore.update(entries =>
      [{ name, language }, ...entries.filter(entry => entry.name !== name)].slice(0, maxEntryCount),
    );
  }
}

export const signerLanguageStoreToken = createServiceToken(
  'signerLanguageStore',
  core => new SignerLanguageStore(core),
);
