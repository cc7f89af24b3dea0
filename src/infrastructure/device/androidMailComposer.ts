import { msg } from '@lingui/core/macro';
import { Alert, AppState, Linking } from 'react-native';
import Share from 'react-native-share';
import type { MailComposer } from '../../application/ports/MailComposer';
import type { Locale } from '../../domain/locale';
import { buildShareFileOptions } from './buildShareFileOptions';

async function waitForForeground(): Promise<void> {
  if (AppState.currentState === 'active') {
    return;
  }
  await new Promise<void>(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

function askWhetherSent(
  attachmentName: string,
  { t }: Locale,
): Promise<'sent' | 'saved' | 'cancelled'> {
  return new Promise(resolve =>
    Alert.alert(
      t(msg`Did you send it?`),
      t(
        msg`If ${attachmentName} went out, or is waiting in your outbox, tap Yes to mark the form Sent.`,
      ),
      [
        { text: t(msg`Saved as draft`), onPress: () => resolve('saved') },
        { text: t(msg`No`), style: 'cancel', onPress: () => resolve('cancelled') },
        { text: t(msg`Yes`), onPress: () => resolve('sent') },
      ],
      // Only the system can dismiss it. With no answer, the copy must stay pending.
      { cancelable: false, onDismiss: () => resolve('saved') },
    ),
  );
}

/** Android's send intent does not report whether the mail was sent, so the user is asked. */
export const androidMailComposer: MailComposer = {
  compose: async (draft, locale) => {
    // Depends on the `mailto` entry under <queries> in AndroidManifest.xml.
    if (!(await Linking.canOpenURL('mailto:'))) {
      return 'unavailable';
    }
    const pdf = {
      path: draft.attachmentUri,
      name: draft.attachmentName,
      mimeType: 'application/pdf',
    };
    await Share.open({
      title: locale.t(msg`Send with`),
      ...(await buildShareFileOptions(pdf, draft.additionalAttachments)),
      // The library's patch splits `email` on commas.
      email: draft.to.length > 0 ? draft.to.join(',') : undefined,
      subject: draft.subject,
      message: draft.body,
      failOnCancel: false,
    });
    await waitForForeground();
    const answer = await askWhetherSent(draft.attachmentName, locale);
    if (answer === 'saved') {
      draft.onDraftSaved();
    }
    return answer === 'sent' ? 'sent' : 'cancelled';
  },
};
