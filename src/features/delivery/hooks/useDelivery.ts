import { useAttempt } from '../../../components';
import { useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import { previewFormToken } from '../application/PreviewFormUseCase';
import { sendFormsToken } from '../application/SendFormsUseCase';
import { useSendPrompts, type SendOverlayState } from './useSendPrompts';

export interface Delivery extends SendOverlayState {
  openPreview(): void;
  emailForm(): void;
  shareForm(): void;
}

/** The ways out for a form. The screen must also render `DeliveryOverlays`. */
export function useDelivery(formId: string): Delivery {
  const stack = useStack();
  const sendForms = useService(sendFormsToken);
  const previewForm = useService(previewFormToken);
  const { attempt } = useAttempt();
  const { prompts, ...overlayState } = useSendPrompts();
  return {
    ...overlayState,
    openPreview: () =>
      attempt('Could not open the preview', async () => {
        if (await previewForm.checkForm(formId, prompts)) {
          stack.navigate('Preview', { formId });
        }
      }),
    emailForm: () => attempt('Could not send', () => sendForms.emailForms([formId], prompts)),
    shareForm: () => attempt('Could not share', () => sendForms.shareForms([formId], prompts)),
  };
}
