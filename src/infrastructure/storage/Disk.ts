import type { KeyValuePort } from '../../application/ports/KeyValuePort';
import { TurnQueue } from '../../application/TurnQueue';

export type Entries = Record<string, string>;

/** The key-value port, and the one queue in which every store takes its turn. */
export class Disk {
  readonly queue = new TurnQueue();

  constructor(readonly port: KeyValuePort) {}

  async read(key: string): Promise<string | null> {
    return (await this.port.getMany([key]))[key] ?? null;
  }

  /** Drops keys that nothing refers to any more. They do no harm if that fails. */
  async tidy(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await this.port.removeMany(keys).catch(() => undefined);
    }
  }
}
