import type { FormCommand } from '../../domain/commands/FormCommand';
import { UnsavedChangesError } from '../../domain/errors';
import type { OpenedForm } from '../../domain/OpenedForm';
import { Signal } from '../../domain/Signal';
import type { Core } from '../Core';
import { discardFiles } from '../keptFiles';
import { openForm, type FormOpenDeps } from '../openForm';
import { writeVersionFile } from '../recordFiles';
import { TurnQueue } from '../TurnQueue';
import { AutosaveTimer } from './AutosaveTimer';
import { FormSession } from './FormSession';

/**
 * Holds one session for each form that is in use or unsaved, and saves them. A session outlives
 * its screens, so a failed save loses nothing.
 */
export class FormSessions {
  private readonly sessions = new Map<string, FormSession>();
  private readonly referenceCounts = new Map<string, number>();
  /** Orders opening, saving and deleting, so that none of them works on a stale record. */
  private readonly queue = new TurnQueue();
  private readonly autosave = new AutosaveTimer(() => this.flushChanges());
  private readonly failureChanges = new Signal();
  private saveFailure: UnsavedChangesError | undefined;

  readonly subscribeToSaveFailure = this.failureChanges.subscribe;

  constructor(private readonly deps: FormOpenDeps & Pick<Core, 'files' | 'now' | 'newId'>) {
    deps.companyStore.subscribe(company =>
      this.sessions.forEach(session => session.updateContext({ company })),
    );
    deps.projectStore.subscribe(({ saved }) =>
      saved.forEach(project =>
        this.sessions.forEach(session => session.updateContext({ project })),
      ),
    );
  }

  /** Why changes are still unsaved, if the last save failed. */
  readonly getSaveFailure = (): UnsavedChangesError | undefined => this.saveFailure;

  /** Keeps the form's session, once opened, until the returned function is called. */
  retainSession(formId: string): () => void {
    const addReferences = (count: number): void => {
      this.referenceCounts.set(formId, (this.referenceCounts.get(formId) ?? 0) + count);
    };
    addReferences(1);
    return () => {
      addReferences(-1);
      this.evictIdleSessions();
    };
  }

  /** The caller must have retained `formId`. */
  async openSession(formId: string): Promise<FormSession> {
    return this.sessions.get(formId) ?? this.queue.run(() => this.loadSession(formId));
  }

  /** Runs `job` with the form's session, which is retained meanwhile. */
  async runInSession<Result>(
    formId: string,
    job: (session: FormSession) => Result | Promise<Result>,
  ): Promise<Result> {
    const releaseSession = this.retainSession(formId);
    try {
      return await job(await this.openSession(formId));
    } finally {
      releaseSession();
    }
  }

  /** Like `runInSession`, once background work that changes the form has finished. */
  runInIdleSession<Result>(
    formId: string,
    job: (session: FormSession) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.runInSession(formId, async session => {
      await session.waitForTasks();
      return job(session);
    });
  }

  /** The form as it is now, unsaved changes included. */
  readForm(formId: string): Promise<OpenedForm> {
    return this.runInSession(formId, session => session.getState());
  }

  /** Applies a command that needs no question, and flushes. */
  async runCommand(formId: string, command: FormCommand): Promise<void> {
    await this.runInSession(formId, session => session.applyCommand(command));
    await this.flushChanges();
  }

  /** Saves every changed form in one transaction. It never rejects: see `getSaveFailure`. */
  readonly flushChanges = (): Promise<void> => {
    this.autosave.cancel();
    return this.queue.run(async () => {
      this.saveFailure = await this.writeChanges().then(
        () => undefined,
        error => new UnsavedChangesError(error),
      );
      this.failureChanges.emit();
      this.evictIdleSessions();
    });
  };

  /** Like `flushChanges`, for a caller that cannot go on unless everything is saved. */
  async saveChanges(): Promise<void> {
    await this.flushChanges();
    if (this.saveFailure !== undefined) {
      throw this.saveFailure;
    }
  }

  /** Deletes the record and ends its session. Returns the files that the session owned. */
  async deleteRecord(formId: string): Promise<string[]> {
    const ownedPaths = await this.queue.run(async () => {
      await this.deps.formStore.remove(formId);
      const session = this.sessions.get(formId);
      this.sessions.delete(formId);
      return session?.listOwnedPaths() ?? [];
    });
    await this.flushChanges();
    return ownedPaths;
  }

  private async loadSession(formId: string): Promise<FormSession> {
    const session =
      this.sessions.get(formId) ??
      new FormSession(await openForm(this.deps, formId), this.deps.newId(), () =>
        this.autosave.schedule(),
      );
    this.sessions.set(formId, session);
    return session;
  }

  private async writeChanges(): Promise<void> {
    const saves = [...this.sessions.values()]
      .filter(session => session.hasUnsavedChanges())
      .map(session => ({ session, save: session.prepareSave(this.deps.now()) }));
    if (saves.length === 0) {
      return;
    }
    for (const version of saves.flatMap(({ save }) => save.versions)) {
      await writeVersionFile(this.deps, version);
    }
    await this.deps.formStore.overwrite(saves.map(({ save }) => save.form));
    await discardFiles(
      this.deps.files,
      saves.flatMap(({ session, save }) => session.completeSave(save)),
    );
  }

  private evictIdleSessions(): void {
    for (const [formId, session] of this.sessions) {
      if (!this.referenceCounts.get(formId) && !session.hasUnsavedChanges()) {
        this.sessions.delete(formId);
        this.referenceCounts.delete(formId);
      }
    }
  }
}
