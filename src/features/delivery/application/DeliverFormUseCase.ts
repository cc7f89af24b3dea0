import equal from 'fast-deep-equal';
import { changeForm, type FormChangeDeps } from '../../../application/changeForm';
import type { Core } from '../../../application/Core';
import { keptPath } from '../../../application/keptFiles';
import { openForm, type FormOpenDeps, type OpenedForm } from '../../../application/openForm';
import type { MailResult } from '../../../application/ports/MailComposer';
import type { BuiltPdf, PdfBuilder } from '../../../application/ports/PdfBuilder';
import { rememberCopyTo } from '../../../application/rememberCopyTo';
import { editsOf, type FieldForm } from '../../../domain/entities/FieldForm';
import { Refusal } from '../../../domain/errors';
import { stampOf } from '../../../domain/services/calendar';
import { withSentCopy } from '../../../domain/services/lifecycle';
import { pdfFileName } from '../../../domain/services/numbering';
import { lacksSignature } from '../../../domain/services/signing';
import { addressesOf, messageOf } from '../domain/message';

/** A form as it was read, with the PDF made from it. */
export interface Parcel extends OpenedForm {
  pdf: BuiltPdf;
}

export class SignatureRequiredError extends Refusal {
  constructor() {
    super('Signature required');
  }
}

const standsAs = (latest: FieldForm, packed: FieldForm): boolean =>
  equal([editsOf(latest), latest.signatures], [editsOf(packed), packed.signatures]);

/** The steps of getting a form out. They are apart so that a retry never sends twice. */
export class DeliverFormUseCase {
  constructor(
    private readonly deps: FormOpenDeps &
      FormChangeDeps &
      Pick<Core, 'mail' | 'shareSheet' | 'newId'>,
    private readonly pdfBuilder: PdfBuilder,
  ) {}

  async address(formId: string, copyTo: string[]): Promise<void> {
    await rememberCopyTo(
      this.deps.projectStore,
      await changeForm(this.deps, formId, latest => ({ ...latest, copyTo })),
    );
  }

  async pack(
    formId: string,
    onProgress: (done: number) => void = () => undefined,
  ): Promise<Parcel> {
    const opened = await openForm(this.deps, formId);
    return {
      ...opened,
      pdf: await this.pdfBuilder.build(opened.form, opened.company, {
        project: opened.project,
        onProgress,
      }),
    };
  }

  async compose(parcel: Parcel): Promise<MailResult> {
    if (lacksSignature(parcel.form, parcel.definition, parcel.company)) {
      throw new SignatureRequiredError();
    }
    return this.deps.mail.compose({
      to: addressesOf(parcel),
      ...messageOf(parcel),
      attachmentUri: parcel.pdf.uri,
      attachmentName: pdfFileName(parcel.form),
    });
  }

  /** Keeps the exact PDF, then marks the form Sent, unless it has changed since it was packed. */
  async recordSent(parcel: Parcel, sentTo = addressesOf(parcel)): Promise<FieldForm> {
    const { form, pdf } = parcel;
    const copy = {
      id: this.deps.newId(),
      sentAt: stampOf(this.deps.now()),
      sentTo,
      revision: form.revision,
      pdfUri: keptPath(this.deps, 'sent', 'pdf'),
      pages: pdf.pages,
    };
    await this.deps.files.copy(pdf.uri, copy.pdfUri);
    return changeForm(this.deps, form.id, latest =>
      standsAs(latest, form)
        ? withSentCopy(latest, copy, parcel)
        : {
            ...latest,
            revision: Math.max(latest.revision, copy.revision + 1),
            sentCopies: [...latest.sentCopies, copy],
          },
    );
  }

  /** Never blocked, and never changes the status. Resolves whether it may have gone out. */
  async share(parcel: Parcel, { isMailFallback = false } = {}): Promise<boolean> {
    const file = {
      path: parcel.pdf.uri,
      name: pdfFileName(parcel.form),
      mimeType: 'application/pdf',
    };
    const options = { ...messageOf(parcel), isMailFallback };
    return (await this.deps.shareSheet.share(file, options)) === 'shared';
  }

  /** Sharing is no edit, so the form's time stays as it is. */
  recordShared({ form }: Parcel): Promise<FieldForm> {
    return this.deps.formStore.update(form.id, latest =>
      standsAs(latest, form) ? { ...latest, sharedAt: stampOf(this.deps.now()) } : latest,
    );
  }
}
