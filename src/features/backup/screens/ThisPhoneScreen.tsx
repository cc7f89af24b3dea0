import { msg } from '@lingui/core/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Callout, EditPage, Panel } from '../../../components';
import { useLocale } from '../../../hooks';
import { IdentityFields } from '../components/IdentityFields';
import { useThisPhonePage } from '../hooks/useThisPhonePage';

export function ThisPhoneScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <EditPage title={t(msg`This phone`)} plan={useThisPhonePage()}>
      <Callout
        icon={Info}
        text={t(
          msg`If your company has several phones, give each its own initials, so that no number is issued twice. One phone can do without.`,
        )}
      />
      <Panel>
        <IdentityFields />
      </Panel>
    </EditPage>
  );
}
