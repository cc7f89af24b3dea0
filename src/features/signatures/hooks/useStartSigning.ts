import { msg } from '@lingui/core/macro';
import { useAttempt, useFormPrompts } from '../../../components';
import { useLocale, useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import { signFormToken } from '../application/SignFormUseCase';

/** Reviews each form, then opens the pad, on the crew row `signatureId` if one is given. */
export function useStartSigning(
  formId: string,
  secondFormId?: string,
): (signatureId?: string) => void {
  const { t } = useLocale();
  const stack = useStack();
  const signForm = useService(signFormToken);
  const prompts = useFormPrompts();
  const { attempt } = useAttempt();
  return signatureId =>
    attempt(t(msg`Could not save`), async () => {
      if (
        (await signForm.checkForm(formId, prompts)) &&
        (!secondFormId || (await signForm.checkForm(secondFormId, prompts)))
      ) {
        stack.navigate('Sign', { formId, signatureId, secondFormId });
      }
    });
}
