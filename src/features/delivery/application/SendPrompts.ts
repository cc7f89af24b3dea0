import type { FormPrompts } from '../../../application/ports/FormPrompts';
import type { BaseLanguage } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import type { ReviewItem } from '../../../domain/services/review';

export interface RecipientChoice {
  /** In the order chosen. The form's To is not among them. */
  contactIds: string[];
  /** Whether every new form of this type on the project starts with these people. */
  isStanding: boolean;
}

/** What sending needs from the user. A boolean result says whether to go on. */
export interface SendPrompts extends FormPrompts {
  /** Aborted once nobody waits for the result. */
  signal?: AbortSignal;
  /** Says that a signature is required, with the review. `sendUnsigned` turns that setting off. */
  confirmSigning(opened: OpenedForm, items: ReviewItem[]): Promise<boolean | 'sendUnsigned'>;
  /** Opens the signature pad, and resolves once it has closed. */
  collectSignature(formId: string): Promise<void>;
  /** Resolves false if the user leaves to fill in the company. */
  offerCompanySetup(): Promise<boolean>;
  /** Both offer `suggestedLanguage` first, and resolve `undefined` on cancel. */
  chooseCompanyLanguage(suggestedLanguage: BaseLanguage): Promise<BaseLanguage | undefined>;
  chooseFormLanguage(suggestedLanguage: BaseLanguage): Promise<BaseLanguage | undefined>;
  chooseRecipients(opened: OpenedForm): Promise<RecipientChoice | undefined>;
  confirmLargeFiles(bytes: number, hasSeveralFiles?: boolean): Promise<boolean>;
  reportNoMailAccount(): Promise<unknown>;
  /** From 0 to 1 while PDFs are being made, and then `undefined`. */
  showProgress(fraction: number | undefined): void;
}
