import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { DialogOutlet, EaselStage, FormScreenFrame } from '../../../components';
import { useLocale } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { dayPalette, ThemeScope } from '../../../theme';
import { SigningPad } from '../components/SigningPad';

const whitePalette = { ...dayPalette, background: dayPalette.paper };

/** Shows nothing else of the app, since a stranger is holding the phone. */
export function SignScreen({ route }: RouteProps<'Sign'>): ReactElement {
  const { t } = useLocale();
  return (
    <ThemeScope palette={whitePalette}>
      <StatusBar barStyle="dark-content" />
      <EaselStage />
      <DialogOutlet />
      <FormScreenFrame formId={route.params.formId} title={t(msg`Signature`)}>
        {session => <SigningPad session={session} firstSignatureId={route.params.signatureId} />}
      </FormScreenFrame>
    </ThemeScope>
  );
}
