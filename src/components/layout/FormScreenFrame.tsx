import { msg } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import type { FormSession } from '../../application/sessions/FormSession';
import { useFormSession, useLocale } from '../../hooks';
import { useStack } from '../../navigation';
import { DetailHeading } from './headers';
import { ScreenFrame } from './ScreenFrame';
import { WhenLoaded } from './states';

interface FormScreenFrameProps {
  formId: string;
  /** The header until the form is open. From then on `children` bring their own. */
  title: string;
  children(session: FormSession): ReactNode;
}

/** A screen about one form. It holds the form's session, and shows its loading and error states. */
export function FormScreenFrame({ formId, title, children }: FormScreenFrameProps): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  const session = useFormSession(formId);
  return (
    <ScreenFrame>
      {!session.data && <DetailHeading title={title} onBack={stack.goBack} />}
      <WhenLoaded source={session} errorTitle={t(msg`Could not open this form`)}>
        {children}
      </WhenLoaded>
    </ScreenFrame>
  );
}
