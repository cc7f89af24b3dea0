import type { KeyValuePort } from '../../application/ports/KeyValuePort';
import { TurnQueue } from '../../application/TurnQueue';
import { splitIntoChunks } from '../../domain/services/splitIntoChunks';
import { tombstone } from './CollectionSpec';

/** A value can be 1 MB, so few are held in memory at once. */
const readBatchSize = 50;

export type Entries = Record<string, string>;

/** The key-value port, and the one queue in which every store takes its turn. */
export class Disk {
  readonly queue = new TurnQueue();

  constructor(readonly port: KeyValuePort) {}

  async read(key: string): Promise<string | null> {
    return (await this.port.getMany([key]))[key] ?? null;
  }

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.port.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  /** Reads `keys` in batches and calls `visit` for each one that is neither absent nor deleted. */
  async forEachValue(keys: string[], visit: (key: string, text: string) => void): Promise<void> {
    for (const batchKeys of splitIntoChunks(readBatchSize, keys)) {
      const batch = await this.port.getMany(batchKeys);
      for (const [key, text] of Object.entries(batch)) {
        if (text !== null && text !== tombstone) {
          visit(key, text);
        }
      }
    }
  }

  /** Drops keys that nothing refers to any more. They do no harm if that fails. */
  async tidy(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await this.port.removeMany(keys).catch(() => undefined);
    }
  }
}
