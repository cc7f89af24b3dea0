import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { DetailHeading, ScreenFrame, WhenLoaded } from '../../../components';
import { useLocale } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { MorningPage } from '../components/MorningPage';
import { useStartDayScreen } from '../hooks/useStartDayScreen';

export function StartDayScreen({ route }: RouteProps<'StartDay'>): ReactElement {
  const { t } = useLocale();
  const model = useStartDayScreen(route.params);
  return (
    <ScreenFrame>
      {!model.morning.data && <DetailHeading title={t(msg`Start the day`)} onBack={model.goBack} />}
      <WhenLoaded source={model.morning} errorTitle={t(msg`Could not start the day`)}>
        {morning => <MorningPage morning={morning} onBack={model.goBack} />}
      </WhenLoaded>
    </ScreenFrame>
  );
}
