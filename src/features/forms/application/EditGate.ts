import equal from 'fast-deep-equal';
import { editsOf, type FieldForm, type FormEdits } from '../../../domain/entities/FieldForm';
import type { FormDefinition } from '../../../domain/FormDefinition';
import { byteLength, exceedsBytes, limits } from '../../../domain/limits';
import { wouldReopen } from '../../../domain/services/lifecycle';
import type { DraftKeeper } from './DraftKeeper';

/** Kept free in a record, so that a full form can still be signed and sent. */
const reservedBytes = 20_000;

/** The editor's fields and dialogs, as the gate needs them. */
export interface EditorView {
  read(): FormEdits;
  show(edits: FormEdits): void;
  confirmReopening(form: FieldForm): Promise<boolean>;
  sayTooLarge(): Promise<unknown>;
}

/** Passes each change in the editor on to the draft keeper, or asks first, or takes it back. */
export class EditGate {
  /** As JSON, which makes it a snapshot that the fields cannot change. */
  private accepted: string;
  private question: Promise<void> | undefined;
  private room: number;

  constructor(
    private form: FieldForm,
    private readonly definition: FormDefinition,
    private readonly drafts: DraftKeeper,
    private readonly view: EditorView,
  ) {
    this.accepted = JSON.stringify(view.read());
    this.room = roomForEdits(form);
  }

  /** Call after any change to the fields. Resolves once the change is held or taken back. */
  async fieldsChanged(): Promise<void> {
    const json = JSON.stringify(this.view.read());
    if (this.question || json === this.accepted) {
      return this.question;
    }
    if (json.length > this.accepted.length && exceedsBytes(json, this.room)) {
      this.question = this.settleBy(this.view.sayTooLarge().then(() => false));
    } else if (this.reopens(json) && !this.reopens(this.accepted)) {
      this.question = this.settleBy(this.view.confirmReopening(this.form));
    } else {
      this.accept(json);
    }
    return this.question;
  }

  /** Call when the record is written, as the signature pad does when it adds a name. */
  recordChanged(form: FieldForm): void {
    this.form = form;
    this.room = roomForEdits(form);
    if (!this.drafts.held(form.id) && !equal(editsOf(form), JSON.parse(this.accepted))) {
      this.accepted = JSON.stringify(editsOf(form));
      this.view.show(editsOf(form));
    }
  }

  private reopens(json: string): boolean {
    return (
      this.form.status !== 'draft' && wouldReopen(this.form, JSON.parse(json), this.definition)
    );
  }

  private accept(json: string): void {
    this.accepted = json;
    this.drafts.hold(this.form.id, JSON.parse(json));
  }

  private async settleBy(answer: Promise<boolean>): Promise<void> {
    const keep = await answer;
    this.question = undefined;
    if (keep) {
      this.accept(JSON.stringify(this.view.read()));
      await this.drafts.flush();
    } else {
      this.view.show(JSON.parse(this.accepted));
    }
  }
}

const roomForEdits = (form: FieldForm): number =>
  limits.recordBytes - reservedBytes - byteLength(JSON.stringify({ ...form, data: null }));
