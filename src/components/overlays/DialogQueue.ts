import { Signal } from '../../domain/Signal';

export interface DialogOption<Answer> {
  label: string;
  answer: Answer;
  /** It clears signatures or deletes, so a double tap must not be able to reach it. */
  destructive?: boolean;
}

export interface DialogRequest<Answer> {
  title: string;
  message?: string;
  /** Rows under the message, each of which also answers the dialog. */
  links?: DialogOption<Answer>[];
  /** The first is the main one. With none, the dialog only informs. */
  buttons: DialogOption<Answer>[];
  /** The button that dismisses it: "Cancel", or "OK" where there are no other buttons. */
  dismissLabel?: string;
}

export interface QueuedDialog extends DialogRequest<unknown> {
  id: number;
  resolve(answer: unknown): void;
}

/** Queues dialogs, and hands the first to the outlet that is on top. */
export class DialogQueue {
  private readonly changes = new Signal();
  private dialogs: QueuedDialog[] = [];
  private outlets: string[] = [];
  private lastId = 0;

  readonly subscribe = this.changes.subscribe;

  /** Resolves `undefined` if dismissed, or at once for a duplicate, so a double tap acts once. */
  readonly showDialog = <Answer>(request: DialogRequest<Answer>): Promise<Answer | undefined> => {
    const isDuplicate = this.dialogs.some(
      ({ title, message }) => title === request.title && message === request.message,
    );
    if (isDuplicate) {
      return Promise.resolve(undefined);
    }
    return new Promise(resolve => {
      this.dialogs.push({ ...request, id: ++this.lastId, resolve });
      this.changes.emit();
    });
  };

  closeDialog(dialog: QueuedDialog, answer: unknown): void {
    this.dialogs = this.dialogs.filter(other => other !== dialog);
    this.changes.emit();
    dialog.resolve(answer);
  }

  getDialog(outlet: string): QueuedDialog | undefined {
    return this.outlets.at(-1) === outlet ? this.dialogs[0] : undefined;
  }

  addOutlet(outlet: string): () => void {
    this.outlets.push(outlet);
    this.changes.emit();
    return () => {
      this.outlets = this.outlets.filter(other => other !== outlet);
      this.changes.emit();
    };
  }
}
