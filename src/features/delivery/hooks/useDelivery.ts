import { msg } from '@lingui/core/macro';
import { useAttempt } from '../../../components';
import { useLocale, useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import { documentLanguageToken } from '../application/DocumentLanguageUseCase';
import { previewFormToken } from '../application/PreviewFormUseCase';
import { sendFormsToken } from '../application/SendFormsUseCase';
import type { SendPrompts } from '../application/SendPrompts';
import { useSendPrompts, type SendOverlayState } from './useSendPrompts';

export interface Delivery extends SendOverlayState {
  prompts: SendPrompts;
  openPreview(): void;
  emailForm(): void;
  shareForm(): void;
  changeLanguage(): void;
}

/** The ways out for a form. The screen must also render `DeliveryOverlays`. */
export function useDelivery(formId: string): Delivery {
  const { t } = useLocale();
  const stack = useStack();
  const sendForms = useService(sendFormsToken);
  const previewForm = useService(previewFormToken);
  const documentLanguage = useService(documentLanguageToken);
  const { attempt } = useAttempt();
  const { prompts, ...overlayState } = useSendPrompts();
  return {
    ...overlayState,
    prompts,
    openPreview: () =>
      attempt(t(msg`Could not open the preview`), async () => {
        if (await previewForm.checkForm(formId, prompts)) {
          stack.navigate('Preview', { formId });
        }
      }),
    emailForm: () => attempt(t(msg`Could not send`), () => sendForms.emailForms([formId], prompts)),
    shareForm: () =>
      attempt(t(msg`Could not share`), () => sendForms.shareForms([formId], prompts)),
    changeLanguage: () =>
      attempt(t(msg`Could not save`), () => documentLanguage.changeFormLanguage(formId, prompts)),
  };
}
