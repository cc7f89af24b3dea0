import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import type { FormSession } from '../../../application/sessions/FormSession';
import { DialogOutlet, EaselStage, FormScreenFrame, WhenLoaded } from '../../../components';
import { useFormSession, useLocale } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { dayPalette, ThemeScope } from '../../../theme';
import { SigningPad } from '../components/SigningPad';

const whitePalette = { ...dayPalette, background: dayPalette.paper };

interface TwoFormPadProps {
  session: FormSession;
  secondFormId: string;
  firstSignatureId: string | undefined;
}

function TwoFormPad({ secondFormId, ...pad }: TwoFormPadProps): ReactElement {
  const { t } = useLocale();
  return (
    <WhenLoaded source={useFormSession(secondFormId)} errorTitle={t(msg`Could not open this form`)}>
      {secondSession => <SigningPad {...pad} secondSession={secondSession} />}
    </WhenLoaded>
  );
}

/** Shows nothing else of the app, since a stranger is holding the phone. */
export function SignScreen({ route }: RouteProps<'Sign'>): ReactElement {
  const { t } = useLocale();
  const { formId, secondFormId, signatureId } = route.params;
  return (
    <ThemeScope palette={whitePalette}>
      <StatusBar barStyle="dark-content" />
      <EaselStage />
      <DialogOutlet />
      <FormScreenFrame formId={formId} title={t(msg`Signature`)}>
        {session =>
          secondFormId ? (
            <TwoFormPad
              session={session}
              secondFormId={secondFormId}
              firstSignatureId={signatureId}
            />
          ) : (
            <SigningPad session={session} firstSignatureId={signatureId} />
          )
        }
      </FormScreenFrame>
    </ThemeScope>
  );
}
