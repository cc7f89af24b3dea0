import { assertAttachmentsExist } from '../../../application/assertAttachmentsExist';
import type { Core } from '../../../application/Core';
import { keptPath } from '../../../application/keptFiles';
import type { OutgoingFile } from '../../../application/ports/ShareSheet';
import {
  addAttempt,
  removeAttempt,
  resolveAttempts,
} from '../../../domain/commands/deliveryCommands';
import type { FormCommand } from '../../../domain/commands/FormCommand';
import type { DeliveryAttempt } from '../../../domain/entities/SentCopy';
import { listOutgoingAttachments } from '../../../domain/services/attachments';
import { stampOf } from '../../../domain/services/calendar';
import { listOutgoingFiles, type PreparedDocument } from './prepareDocument';

export type PendingDeliveryDeps = Pick<Core, 'sessions' | 'files' | 'now' | 'newId'>;

/** One hand-over of documents to the system, recorded in each form's History before it happens. */
export class PendingDelivery {
  /** The stored files to hand over, in order. */
  readonly files: OutgoingFile[] = [];
  private readonly formIds: string[] = [];

  private constructor(
    private readonly deps: PendingDeliveryDeps,
    private readonly attempt: DeliveryAttempt,
  ) {}

  /** Resolves once every copy is durable. If it rejects, nothing may be handed over. */
  static async store(
    deps: PendingDeliveryDeps,
    documents: PreparedDocument[],
    route: Pick<DeliveryAttempt, 'channel' | 'recipients'>,
    state: 'pending' | 'enclosed' = 'pending',
  ): Promise<PendingDelivery> {
    const delivery = new PendingDelivery(deps, {
      ...route,
      id: deps.newId(),
      state,
      time: stampOf(deps.now()),
    });
    try {
      for (const prepared of documents) {
        await delivery.addCopy(prepared);
      }
      await deps.sessions.saveChanges();
      return delivery;
    } catch (error) {
      await delivery.cancel();
      throw error;
    }
  }

  confirm(): Promise<void> {
    return this.runCommand(resolveAttempts([this.attempt.id], 'confirmed'));
  }

  cancel(): Promise<void> {
    return this.runCommand(removeAttempt(this.attempt.id));
  }

  private async addCopy(prepared: PreparedDocument): Promise<void> {
    const { form, pdf, plan } = prepared;
    const { storedCopy, revision, revisionDigest, trackingDigest } = plan;
    const attachments = listOutgoingAttachments(form, prepared.definition);
    // The caller of an enclosed copy decides which of its attachments go with it.
    if (this.attempt.state === 'pending') {
      await assertAttachmentsExist(this.deps.files, attachments);
    }
    const pdfUri = storedCopy?.pdfUri ?? keptPath(this.deps, 'sent', 'pdf');
    if (!storedCopy) {
      await this.deps.files.copy(pdf.uri, pdfUri);
    }
    const copy = storedCopy ?? {
      id: this.deps.newId(),
      revision,
      pdfUri,
      pages: pdf.pages,
      attachments,
      revisionDigest,
      trackingDigest,
      summary: prepared.definition.summarizeCopy?.(form),
      attempts: [],
    };
    await this.deps.sessions.runInSession(form.id, session =>
      session.applyCommand(addAttempt(copy, this.attempt)),
    );
    this.formIds.push(form.id);
    this.files.push(...listOutgoingFiles(prepared, pdfUri));
  }

  /** A failed save does not reject, so that a retry cannot send the documents twice. */
  private async runCommand(command: FormCommand): Promise<void> {
    for (const formId of this.formIds) {
      await this.deps.sessions.runInSession(formId, session => session.applyCommand(command));
    }
    await this.deps.sessions.flushChanges();
  }
}
