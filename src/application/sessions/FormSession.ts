import { editFields, type FieldChanges } from '../../domain/commands/editCommands';
import type { FormChange, FormCommand } from '../../domain/commands/FormCommand';
import type { FieldForm } from '../../domain/entities/FieldForm';
import { stampForm } from '../../domain/merge/formTree';
import type { OpenedForm } from '../../domain/OpenedForm';
import { listOwnedFiles, listRequiredFiles } from '../../domain/services/formFiles';
import {
  addVersion,
  createVersion,
  type VersionSnapshot,
} from '../../domain/services/formVersions';
import { computeRevision, pinPrintedState } from '../../domain/services/revisions';
import { Signal } from '../../domain/Signal';
import type { FormPrompts } from '../ports/FormPrompts';
import { TurnQueue } from '../TurnQueue';
import { RecordSizeGuard } from './RecordSizeGuard';

export type ChangePrompts = Pick<FormPrompts, 'confirmLoss'>;

/** The writes of one save. The version files go first, since the form refers to them. */
export interface PendingSave {
  form: FieldForm;
  versions: VersionSnapshot[];
}

/**
 * The only writer of an open form. It checks each change, asks first if the change costs a
 * signature or a status, and only then applies it. `FormSessions` saves the result.
 */
export class FormSession {
  private state: OpenedForm;
  private snapshot: OpenedForm;
  private savedForm: FieldForm;
  /** The form before the first local change that has no stamp yet, if there is one. */
  private unstampedBase: FieldForm | undefined;
  private unsavedVersions: VersionSnapshot[] = [];
  /** The files that a stored record of this form may refer to. */
  private ownedPaths = new Set<string>();
  private readonly sizeGuard = new RecordSizeGuard();
  private readonly tasks = new TurnQueue();
  private readonly snapshotChanges = new Signal();

  /** Listeners hear of everything but plain field edits, so that a keystroke renders one field. */
  readonly subscribe = this.snapshotChanges.subscribe;

  constructor(
    opened: OpenedForm,
    private readonly writerId: string,
    private readonly onChange: () => void,
  ) {
    this.savedForm = pinPrintedState(opened);
    this.state = this.snapshot = { ...opened, form: this.savedForm };
    this.ownedPaths = new Set(this.listOwnedPaths());
  }

  /** The state when listeners were last called. */
  readonly getSnapshot = (): OpenedForm => this.snapshot;

  getState(): OpenedForm {
    return this.state;
  }

  hasUnsavedChanges(): boolean {
    return this.state.form !== this.savedForm;
  }

  /** Applies a command that cannot cost a signature or a status, such as tracking. */
  applyCommand(command: FormCommand): void {
    const change = command(this.state);
    if (change.loss) {
      throw new Error(`A change with loss.reason="${change.loss.reason}" needs requestChange`);
    }
    this.sizeGuard.assertCommandFits(change.form);
    this.commitChange(change);
    this.publishSnapshot();
  }

  /** Resolves whether the command was applied. */
  async requestChange(command: FormCommand, prompts: ChangePrompts): Promise<boolean> {
    const planned = command(this.state);
    this.sizeGuard.assertCommandFits(planned.form);
    if (planned.loss && !(await prompts.confirmLoss(this.state.form, planned.loss))) {
      return false;
    }
    // The form may have changed while the question was open.
    this.commitChange(planned.loss ? command(this.state) : planned);
    this.publishSnapshot();
    return true;
  }

  /**
   * Resolves whether the edit was applied. `showEdit` runs as soon as it is, which is within this
   * call unless there is a question, so that a text input never lags behind its keyboard.
   */
  async requestEdit(
    changes: FieldChanges,
    prompts: ChangePrompts,
    showEdit?: () => void,
  ): Promise<boolean> {
    const command = editFields(changes);
    const planned = command(this.state);
    this.sizeGuard.assertEditFits(this.state.form, planned.form, changes);
    if (planned.loss && !(await prompts.confirmLoss(this.state.form, planned.loss))) {
      return false;
    }
    this.commitChange(planned.loss ? command(this.state) : planned);
    showEdit?.();
    if (planned.loss || this.state.form.status !== this.snapshot.form.status) {
      this.publishSnapshot();
    }
    return true;
  }

  /** Runs background work that changes the form, such as a photo import. Signing and sending wait for it. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.tasks.run(task);
  }

  waitForTasks(): Promise<void> {
    return this.tasks.run(() => Promise.resolve());
  }

  /** Call when the company or any project is saved. */
  updateContext({
    company = this.state.company,
    project,
  }: Partial<Pick<OpenedForm, 'company' | 'project'>>): void {
    const isOwnProject = project?.id === this.state.project.id;
    this.state = { ...this.state, company, project: isOwnProject ? project : this.state.project };
    this.publishSnapshot();
  }

  prepareSave(time: Date): PendingSave {
    const { form, definition } = this.state;
    const stamp = this.unstampedBase && {
      updatedAt: time.toISOString(),
      ...stampForm(this.unstampedBase, form, definition, this.writerId),
    };
    this.unstampedBase = undefined;
    this.state = {
      ...this.state,
      form: { ...form, ...stamp, revision: computeRevision(this.state) },
    };
    this.ownedPaths = new Set(this.listOwnedPaths());
    return { form: this.state.form, versions: this.unsavedVersions };
  }

  /** Call once `save` is durable. Returns the files that nothing needs any more. */
  completeSave(save: PendingSave): string[] {
    const { form, definition } = this.state;
    const requiredPaths = new Set(
      [save.form, form].flatMap(each => listRequiredFiles(each, definition)),
    );
    const droppedPaths = [...this.ownedPaths].filter(path => !requiredPaths.has(path));
    droppedPaths.forEach(path => this.ownedPaths.delete(path));
    this.savedForm = save.form;
    this.unsavedVersions = this.unsavedVersions.slice(save.versions.length);
    this.publishSnapshot();
    return droppedPaths;
  }

  /** The files of the form as it is now and as it is stored. */
  listOwnedPaths(): string[] {
    return [...this.ownedPaths, ...listOwnedFiles(this.state.form, this.state.definition)];
  }

  private commitChange({ form, loss, project = this.state.project, isMerged }: FormChange): void {
    if (form === this.state.form) {
      return;
    }
    const version = loss && createVersion(this.state.form, this.state.definition, loss.reason);
    if (version) {
      this.unsavedVersions = [...this.unsavedVersions, version];
    }
    if (!isMerged) {
      this.unstampedBase ??= this.state.form;
    }
    this.state = { ...this.state, project, form: version ? addVersion(form, version.entry) : form };
    this.onChange();
  }

  private publishSnapshot(): void {
    this.snapshot = this.state;
    this.snapshotChanges.emit();
  }
}
