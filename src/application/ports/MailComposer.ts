import type { Locale } from '../../domain/locale';
import type { OutgoingFile } from './ShareSheet';

export interface MailDraft {
  to: string[];
  subject: string;
  /** Plain text. */
  body: string;
  /** The PDF's path in the vault, and the name that the recipient sees. */
  attachmentUri: string;
  attachmentName: string;
  /** Attached after the PDF, in order. */
  additionalAttachments?: OutgoingFile[];
  /** Called before a `cancelled` result if the mail app kept the message, and can still send it. */
  onDraftSaved(): void;
}

export type MailResult = 'sent' | 'cancelled' | 'unavailable';

export interface MailComposer {
  /** Rejects when the system tried to send and failed. `locale` is for questions to the user. */
  compose(draft: MailDraft, locale: Locale): Promise<MailResult>;
}
