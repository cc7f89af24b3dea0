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
import { useSettingsTab } from '../hooks/useSettingsTab';

/** `children` are the groups of rows that other features add. */
export function SettingsTab({ children }: { children?: ReactNode }): ReactElement {
  const links = useSettingsTab();
  return (
    <ScreenFrame tab>
      <TabHeading title="Settings" subtitle="Set once, used on every form" />
      <ScrollBody>
        <WhenLoaded source={links} what="your settings">
          {rows => (
            <TitledGroup title="Your forms" bare>
              {rows.map(row => (
                <LinkRow key={row.label} {...row} />
              ))}
            </TitledGroup>
          )}
        </WhenLoaded>
        {children}
        <Txt variant="small" tone="muted" className="px-4 text-center">
          Triplicate has no account and no server. Your forms leave this device only when you send
          them, back them up or move to a new phone.
          {Platform.OS === 'ios' && ' If iCloud Backup is on, it can hold a copy of them too.'}
        </Txt>
      </ScrollBody>
    </ScreenFrame>
  );
}
