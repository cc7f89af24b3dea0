import { msg } from '@lingui/core/macro';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileClock from 'lucide-react-native/icons/file-clock';
import History from 'lucide-react-native/icons/history';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import type { FormSession } from '../../../application/sessions/FormSession';
import { BlankSlate, DetailHeading, FormScreenFrame, ScrollBody, Txt } from '../../../components';
import { useLocale } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { HistoryGroup } from '../components/HistoryGroup';
import { useHistory } from '../hooks/useHistory';

const groups = [
  { kind: 'pending', title: msg`Not confirmed`, icon: MailQuestionMark },
  { kind: 'confirmed', title: msg`Sent`, icon: MailCheck },
  { kind: 'enclosed', title: msg`Exported or attached`, icon: FileArchive },
  { kind: 'withdrawn', title: msg`Not sent`, icon: MailX },
  { kind: 'version', title: msg`Earlier versions`, icon: FileClock },
] as const;

function HistoryContent({ session }: { session: FormSession }): ReactElement {
  const { t } = useLocale();
  const { number, entries, openEntry, goBack } = useHistory(session);
  return (
    <>
      <DetailHeading title={t(msg`History`)} onBack={goBack}>
        <Txt variant="label" tone="muted">
          {number}
        </Txt>
      </DetailHeading>
      <ScrollBody>
        {entries.length === 0 && (
          <BlankSlate
            icon={History}
            title={t(msg`Not sent yet`)}
            text={t(
              msg`Each time you e-mail or share this form, the exact PDF is kept here. So is each signed version that you change.`,
            )}
          />
        )}
        {groups.map(({ kind, title, icon }) => (
          <HistoryGroup
            key={kind}
            title={t(title)}
            icon={icon}
            entries={entries.filter(entry => entry.kind === kind)}
            onOpen={openEntry}
          />
        ))}
      </ScrollBody>
    </>
  );
}

export function HistoryScreen({ route }: RouteProps<'History'>): ReactElement {
  const { t } = useLocale();
  return (
    <FormScreenFrame formId={route.params.formId} title={t(msg`History`)}>
      {session => <HistoryContent session={session} />}
    </FormScreenFrame>
  );
}
