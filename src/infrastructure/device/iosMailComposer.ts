import { msg } from '@lingui/core/macro';
import Mailer from 'react-native-mail';
import type { MailComposer, MailDraft } from '../../application/ports/MailComposer';
import { LocalizedError } from '../../domain/errors';
import { toAbsolutePath } from './nativePaths';
import { waitForModalDismissal } from '../waitForModalDismissal';

interface ComposerReply {
  error: string | null;
  event: string | undefined;
}

function presentComposer(draft: MailDraft): Promise<ComposerReply> {
  const pdf = {
    path: draft.attachmentUri,
    name: draft.attachmentName,
    mimeType: 'application/pdf',
  };
  const attachments = [pdf, ...(draft.additionalAttachments ?? [])].map(
    ({ path, name, mimeType }) => ({ path: toAbsolutePath(path), name, mimeType }),
  );
  return new Promise(resolve =>
    Mailer.mail(
      {
        recipients: draft.to,
        subject: draft.subject,
        body: draft.body,
        isHTML: false,
        attachments,
      },
      (error, event) => resolve({ error, event }),
    ),
  );
}

export const iosMailComposer: MailComposer = {
  compose: async draft => {
    const { error, event } = await presentComposer(draft);
    if (error === 'not_available') {
      return 'unavailable';
    }
    // The library replies before it starts to dismiss the composer.
    await waitForModalDismissal();
    if (error) {
      throw new LocalizedError(msg`Mail could not send the message (${error}).`);
    }
    if (event === 'saved') {
      draft.onDraftSaved();
    }
    return event === 'sent' ? 'sent' : 'cancelled';
  },
};
