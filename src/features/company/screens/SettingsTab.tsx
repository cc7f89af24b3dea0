import { msg } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  LinkRow,
  ScreenFrame,
  ScrollBody,
  TabHeading,
  TitledGroup,
  Txt,
  WhenLoaded,
} from '../../../components';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { useSettingsTab } from '../hooks/useSettingsTab';

/** `children` are the groups of rows that other features add. */
export function SettingsTab({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useLocale();
  const links = useSettingsTab();
  return (
    <ScreenFrame tab>
      <TabHeading title={t(msg`Settings`)} subtitle={t(msg`Set once, used on every form`)} />
      <ScrollBody>
        <WhenLoaded source={links} errorTitle={t(msg`Could not open your settings`)}>
          {rows => (
            <TitledGroup title={t(msg`Your forms`)} bare>
              {rows.map(row => (
                <LinkRow key={row.label} {...row} />
              ))}
            </TitledGroup>
          )}
        </WhenLoaded>
        {children}
        <Txt variant="small" tone="muted" className="px-4 text-center">
          {joinParts(
            [
              t(
                msg`Triplicate has no account and no server. Your forms leave this device only when you send them, back them up or move to a new phone.`,
              ),
              Platform.OS === 'ios' &&
                t(msg`If iCloud Backup is on, it can hold a copy of them too.`),
            ],
            ' ',
          )}
        </Txt>
      </ScrollBody>
    </ScreenFrame>
  );
}
