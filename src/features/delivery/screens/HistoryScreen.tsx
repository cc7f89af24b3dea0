import FileClock from 'lucide-react-native/icons/file-clock';
import History from 'lucide-react-native/icons/history';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import {
  BlankSlate,
  DetailHeading,
  ScreenFrame,
  ScrollBody,
  Txt,
  WhenLoaded,
} from '../../../components';
import type { RouteProps } from '../../../navigation';
import { HistoryGroup } from '../components/HistoryGroup';
import { useHistory } from '../hooks/useHistory';

export function HistoryScreen({ route }: RouteProps<'History'>): ReactElement {
  const { history, openEntry, goBack } = useHistory(route.params.formId);
  return (
    <ScreenFrame>
      <DetailHeading title="History" onBack={goBack}>
        <Txt variant="label" tone="muted">
          {history.data?.number}
        </Txt>
      </DetailHeading>
      <WhenLoaded source={history} what="the history">
        {({ sentCopies, otherVersions }) => (
          <ScrollBody>
            {sentCopies.length + otherVersions.length === 0 && (
              <BlankSlate
                icon={History}
                title="Not sent yet"
                text="Each time you e-mail this form, the exact PDF is kept here with its time and recipients."
              />
            )}
            <HistoryGroup title="Sent" icon={MailCheck} entries={sentCopies} onOpen={openEntry} />
            <HistoryGroup
              title="Set aside by a restore"
              icon={FileClock}
              entries={otherVersions}
              onOpen={openEntry}
            />
          </ScrollBody>
        )}
      </WhenLoaded>
    </ScreenFrame>
  );
}
