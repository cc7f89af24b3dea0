import { msg } from '@lingui/core/macro';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Building2 from 'lucide-react-native/icons/building-2';
import Files from 'lucide-react-native/icons/files';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Glyph, PinnedTextScope, TitledGroup, Txt, type GlyphShape } from '../components';
import type { Message } from '../domain/locale';
import { BackupNotices, BackupRow } from '../features/backup';
import { BillingRows, NeedsAttention } from '../features/billing';
import { SettingsTab } from '../features/company';
import { CrashReportsRow } from '../features/crash-reports';
import { ChecklistsSettingsRow, WeeklyHoursSettingsRow } from '../features/form-types';
import { FormsTab } from '../features/forms';
import { LanguageRow } from '../features/language';
import { PriceListRow } from '../features/price-list';
import { ProjectsTab } from '../features/projects';
import { StartDayCard } from '../features/start-day';
import { useLocale } from '../hooks';
import type { TabRoutes } from '../navigation';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tabIcons: Record<keyof TabRoutes, GlyphShape> = {
  Forms: Files,
  Projects: Building2,
  Settings,
};

const tabLabels: Record<keyof TabRoutes, Message> = {
  Forms: msg`Forms`,
  Projects: msg`Projects`,
  Settings: msg`Settings`,
};

/** The library's own bar has a fixed height, which clips large text. */
function HomeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useLocale();
  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const label = t(tabLabels[name as keyof TabRoutes]);
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            className="min-h-14 max-w-48 flex-1 items-center justify-center gap-0.5 py-2 active:opacity-60"
          >
            <View className={`rounded-full px-5 py-1 ${selected ? 'bg-accent' : 'bg-card'}`}>
              <Glyph
                icon={tabIcons[name as keyof TabRoutes]}
                size={22}
                colour={selected ? 'accent-foreground' : 'muted-foreground'}
              />
            </View>
            <PinnedTextScope>
              <Txt variant="tag" tone={selected ? 'primary' : 'muted'}>
                {label}
              </Txt>
            </PinnedTextScope>
          </Pressable>
        );
      })}
    </View>
  );
}

const renderTabBar = (props: BottomTabBarProps): ReactElement => <HomeTabBar {...props} />;

function ComposedFormsTab(): ReactElement {
  return (
    <FormsTab
      FilterRow={NeedsAttention}
      notice={
        <>
          <BackupNotices />
          <StartDayCard />
        </>
      }
    />
  );
}

function ComposedSettingsTab(): ReactElement {
  const { t } = useLocale();
  return (
    <SettingsTab>
      <TitledGroup title={t(msg`On site`)} bare>
        <ChecklistsSettingsRow />
        <WeeklyHoursSettingsRow />
      </TitledGroup>
      <TitledGroup title={t(msg`Billing`)} bare>
        <PriceListRow />
        <BillingRows />
      </TitledGroup>
      <TitledGroup title={t(msg`General`)} bare>
        <LanguageRow />
      </TitledGroup>
      <TitledGroup title={t(msg`Your data`)} bare>
        <BackupRow />
        <CrashReportsRow />
      </TitledGroup>
    </SettingsTab>
  );
}

/* eslint-disable lingui/no-unlocalized-strings -- Route names. */
export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Forms" component={ComposedFormsTab} />
      <Tabs.Screen name="Projects" component={ProjectsTab} />
      <Tabs.Screen name="Settings" component={ComposedSettingsTab} />
    </Tabs.Navigator>
  );
}
