import { msg } from '@lingui/core/macro';
import Big from 'big.js';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAskUser, useFormPrompts, useReviewDialog, useShowDialog } from '../../../components';
import {
  baseLanguageNames,
  baseLanguages,
  formatDecimal,
  type BaseLanguage,
} from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { useLocale } from '../../../hooks';
import { useStack, waitForModalScreenDismissal } from '../../../navigation';
import type { RecipientChoice, SendPrompts } from '../application/SendPrompts';

const bytesPerMegabyte = 1_000_000;

export interface RecipientQuestion {
  opened: OpenedForm;
  /** `undefined` cancels. */
  onAnswer(choice: RecipientChoice | undefined): void;
}

/** What `DeliveryOverlays` shows. */
export interface SendOverlayState {
  /** From 0 to 1 while a PDF is being made. */
  progress: number | undefined;
  recipientQuestion: RecipientQuestion | undefined;
}

/** The first button is the main one. */
const listLanguageButtons = (
  firstLanguage: BaseLanguage,
): { label: string; answer: BaseLanguage }[] =>
  [...new Set([firstLanguage, ...baseLanguages])].map(language => ({
    label: baseLanguageNames[language],
    answer: language,
  }));

/** The dialogs, sheets and navigation behind `SendPrompts`. Leaving the screen aborts a build. */
export function useSendPrompts(): SendOverlayState & { prompts: SendPrompts } {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const ask = useAskUser();
  const showDialog = useShowDialog();
  const showReview = useReviewDialog();
  const formPrompts = useFormPrompts();
  const [progress, setProgress] = useState<number>();
  const [recipientQuestion, setRecipientQuestion] = useState<RecipientQuestion>();
  const [controller] = useState(() => new AbortController());
  useEffect(() => stack.addListener('beforeRemove', () => controller.abort()), [controller, stack]);

  const prompts: SendPrompts = {
    ...formPrompts,
    signal: controller.signal,
    confirmSigning: ({ form, definition, company }, items) =>
      showReview(form.id, items, {
        title: t(msg`Signature required`),
        message: t(
          msg`${{ number: form.number }} must be signed before it is e-mailed. Signer: ${{ roleName: t(definition.signedBy.roleName) }}.`,
        ),
        yes: t(msg`Sign now`),
        otherButtons: definition.needsSignature(form.data, {
          ...company,
          pricesNeedSignature: false,
        })
          ? []
          : [{ label: t(msg`Send quotes and invoices unsigned`), answer: 'sendUnsigned' as const }],
        no: t(msg`Not now`),
      }),
    collectSignature: formId => {
      stack.navigate('Sign', { formId });
      return waitForModalScreenDismissal(stack);
    },
    offerCompanySetup: async () => {
      const isLeaving = await ask({
        title: t(msg`Add your company?`),
        message: t(
          msg`Your PDFs have a plain header until you fill in your company and logo in Settings.`,
        ),
        yes: t(msg`Open Settings`),
        no: t(msg`Not now`),
      });
      if (isLeaving) {
        stack.navigate('CompanyProfile');
      }
      return !isLeaving;
    },
    chooseCompanyLanguage: suggestedLanguage =>
      showDialog({
        title: t(msg`Which language for your PDFs?`),
        message: t(
          msg`Their e-mails use it too. You can change it in Settings, or for one project or form.`,
        ),
        buttons: listLanguageButtons(suggestedLanguage),
      }),
    chooseFormLanguage: suggestedLanguage =>
      showDialog({
        title: t(msg`PDF language`),
        message: t(msg`For this form’s PDF and e-mail. What you typed is not translated.`),
        buttons: listLanguageButtons(suggestedLanguage),
      }),
    chooseRecipients: opened =>
      new Promise<RecipientChoice | undefined>(onAnswer =>
        setRecipientQuestion({ opened, onAnswer }),
      ).finally(() => setRecipientQuestion(undefined)),
    confirmLargeFiles: (bytes, hasSeveralFiles) => {
      const megabytes = formatDecimal(new Big(bytes).div(bytesPerMegabyte).round(1), locale, {
        minimumFractionDigits: 1,
      });
      return ask({
        title: hasSeveralFiles ? t(msg`These files are large`) : t(msg`This PDF is large`),
        message: hasSeveralFiles
          ? t(
              msg`Together they are ${megabytes} MB, and many mail servers refuse anything over 20 MB.`,
            )
          : t(msg`It is ${megabytes} MB, and many mail servers refuse anything over 20 MB.`),
        yes: t(msg`Send anyway`),
      });
    },
    reportNoMailAccount: () =>
      ask({
        title: t(msg`Cannot open mail`),
        message: t(msg`No mail account on this device. Use Share instead.`),
        no: t(msg`Share`),
      }),
    showProgress: fraction => {
      Keyboard.dismiss();
      setProgress(fraction);
    },
  };
  return { prompts, progress, recipientQuestion };
}
