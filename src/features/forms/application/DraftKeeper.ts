import { TurnQueue } from '../../../application/TurnQueue';
import type { FormEdits } from '../../../domain/entities/FieldForm';
import { MissingRecordError, reasonOf } from '../../../domain/errors';
import { Signal } from '../../../domain/Signal';

const autosaveDelay = 1000;

/** Holds edits until they are saved. It outlives the editor, so a failed save loses nothing. */
export class DraftKeeper {
  private readonly pending = new Map<string, FormEdits>();
  private readonly saves = new TurnQueue();
  private readonly changes = new Signal();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastFailure: string | undefined;
  readonly subscribe = this.changes.subscribe;

  constructor(private readonly save: (formId: string, edits: FormEdits) => Promise<unknown>) {}

  /** Why edits are still unsaved, if a save has failed. */
  readonly failure = (): string | undefined => this.lastFailure;

  /** Saves these edits, and any that failed before, 1 s after the last call. */
  hold(formId: string, edits: FormEdits): void {
    this.pending.set(formId, edits);
    clearTimeout(this.timer);
    this.timer = setTimeout(this.flush, autosaveDelay);
  }

  held(formId: string): FormEdits | undefined {
    return this.pending.get(formId);
  }

  /** Saves at once. It never rejects: see `failure`. */
  readonly flush = (): Promise<void> => {
    clearTimeout(this.timer);
    return this.saves.run(async () => {
      let failure: string | undefined;
      for (const [formId, edits] of [...this.pending]) {
        failure = (await this.trySaving(formId, edits)) ?? failure;
      }
      this.lastFailure = failure;
      this.changes.emit();
    });
  };

  private async trySaving(formId: string, edits: FormEdits): Promise<string | undefined> {
    try {
      await this.save(formId, edits);
    } catch (error) {
      // The edits of a form that the user has deleted go with it.
      if (!(error instanceof MissingRecordError)) {
        return reasonOf(error);
      }
    }
    if (this.pending.get(formId) === edits) {
      this.pending.delete(formId);
    }
    return undefined;
  }
}
