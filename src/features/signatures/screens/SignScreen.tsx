import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import {
  DetailHeading,
  DialogOutlet,
  EaselStage,
  ScreenFrame,
  WhenLoaded,
} from '../../../components';
import { useOpenedForm } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { dayPalette, ThemeScope } from '../../../theme';
import { SigningPad } from '../components/SigningPad';

const whitePalette = { ...dayPalette, background: dayPalette.paper };

/** Shows nothing else of the app, since a stranger is holding the phone. */
export function SignScreen({ route, navigation }: RouteProps<'Sign'>): ReactElement {
  const opened = useOpenedForm(route.params.formId);
  return (
    <ThemeScope palette={whitePalette}>
      <StatusBar barStyle="dark-content" />
      <EaselStage />
      <DialogOutlet />
      <ScreenFrame>
        {!opened.data && <DetailHeading title="Signature" onBack={navigation.goBack} />}
        <WhenLoaded source={opened} what="this form">
          {data => <SigningPad opened={data} firstSignatureId={route.params.signatureId} />}
        </WhenLoaded>
      </ScreenFrame>
    </ThemeScope>
  );
}
