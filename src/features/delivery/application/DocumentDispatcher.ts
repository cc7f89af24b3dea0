import type { Core } from '../../../application/Core';
import type { MailResult } from '../../../application/ports/MailComposer';
import type { OutgoingFile } from '../../../application/ports/ShareSheet';
import type { DeliveryAttempt } from '../../../domain/entities/SentCopy';
import { listAttachments } from '../../../domain/services/attachments';
import type { buildMessage } from '../domain/message';
import { PendingDelivery, type PendingDeliveryDeps } from './PendingDelivery';
import { countOutgoingBytes, type PreparedDocument } from './prepareDocument';
import type { SendPrompts } from './SendPrompts';

const sizeWarningBytes = 20_000_000;

/** After `shared` and `saved`, another app holds the files, so the copies stay pending. */
type HandOverResult = MailResult | 'saved' | 'shared' | 'dismissed';

export type MailText = ReturnType<typeof buildMessage>;

export interface MailGroup {
  recipients: string[];
  documents: PreparedDocument[];
}

export type DispatchDeps = PendingDeliveryDeps & Pick<Core, 'locales' | 'mail' | 'shareSheet'>;

/** Passes prepared documents to the composer or the share sheet, and records what went out. */
export class DocumentDispatcher {
  constructor(private readonly deps: DispatchDeps) {}

  async checkSize(documents: PreparedDocument[], prompts: SendPrompts): Promise<boolean> {
    const bytes = countOutgoingBytes(documents);
    const hasAttachments = documents.some(
      ({ form, definition }) => listAttachments(form, definition).length > 0,
    );
    return (
      bytes <= sizeWarningBytes ||
      prompts.confirmLargeFiles(bytes, hasAttachments || documents.length > 1)
    );
  }

  async emailGroup(group: MailGroup, text: MailText, prompts: SendPrompts): Promise<boolean> {
    if (!(await this.checkSize(group.documents, prompts))) {
      return false;
    }
    const result = await this.composeMail(group, text);
    if (result !== 'unavailable') {
      return result !== 'cancelled';
    }
    await prompts.reportNoMailAccount();
    return this.openShareSheet(group.documents, text, { isMailFallback: true });
  }

  private async composeMail(
    { recipients, documents }: MailGroup,
    text: MailText,
  ): Promise<HandOverResult> {
    const screenLocale = await this.deps.locales.getScreenLocale();
    return this.handOver(
      documents,
      { channel: 'email', recipients },
      async (pdf, additionalAttachments) => {
        let isDraftSaved = false;
        const result = await this.deps.mail.compose(
          {
            ...text,
            to: recipients,
            attachmentUri: pdf.path,
            attachmentName: pdf.name,
            additionalAttachments,
            onDraftSaved: () => {
              isDraftSaved = true;
            },
          },
          screenLocale,
        );
        return isDraftSaved ? 'saved' : result;
      },
    );
  }

  async openShareSheet(
    documents: PreparedDocument[],
    text: MailText,
    { isMailFallback }: { isMailFallback: boolean },
  ): Promise<boolean> {
    const result = await this.handOver(
      documents,
      { channel: 'share', recipients: [] },
      (pdf, additionalFiles) =>
        this.deps.shareSheet.share(pdf, {
          ...text,
          additionalFiles,
          isMailFallback,
        }),
    );
    return result === 'shared';
  }

  /** Stores the pending copies, opens the system's sheet, and records its result. */
  private async handOver(
    documents: PreparedDocument[],
    route: Pick<DeliveryAttempt, 'channel' | 'recipients'>,
    openSheet: (firstFile: OutgoingFile, otherFiles: OutgoingFile[]) => Promise<HandOverResult>,
  ): Promise<HandOverResult> {
    const delivery = await PendingDelivery.store(this.deps, documents, route);
    const [firstFile, ...otherFiles] = delivery.files;
    if (!firstFile) {
      throw new Error('Expected at least one document, got documents.length=0');
    }
    let result: HandOverResult | undefined;
    try {
      result = await openSheet(firstFile, otherFiles);
      return result;
    } finally {
      if (result === 'sent') {
        await delivery.confirm();
      } else if (result !== 'shared' && result !== 'saved') {
        await delivery.cancel();
      }
    }
  }
}
