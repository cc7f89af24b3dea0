import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Building2 from 'lucide-react-native/icons/building-2';
import Files from 'lucide-react-native/icons/files';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Glyph, PinnedTextScope, TitledGroup, Txt, type GlyphShape } from '../components';
import { BackupRow, MissingRecordsNotice } from '../features/backup';
import { SettingsTab } from '../features/company';
import { CrashReportsRow } from '../features/crash-reports';
import { FormsTab } from '../features/forms';
import { ProjectsTab } from '../features/projects';
import type { TabRoutes } from '../navigation';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tabIcons: Record<keyof TabRoutes, GlyphShape> = {
  Forms: Files,
  Projects: Building2,
  Settings,
};

/** The library's own bar has a fixed height, which clips large text. */
const renderTabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => (
  <View
    role="tablist"
    className="flex-row justify-center border-t border-border bg-card"
    style={{ paddingBottom: insets.bottom }}
  >
    {state.routes.map(({ key, name }, index) => {
      const selected = index === state.index;
      return (
        <Pressable
          key={key}
          role="tab"
          aria-label={name}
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
              {name}
            </Txt>
          </PinnedTextScope>
        </Pressable>
      );
    })}
  </View>
);

function ComposedFormsTab(): ReactElement {
  return <FormsTab notice={<MissingRecordsNotice />} />;
}

function ComposedSettingsTab(): ReactElement {
  return (
    <SettingsTab>
      <TitledGroup title="Your data" bare>
        <BackupRow />
        <CrashReportsRow />
      </TitledGroup>
    </SettingsTab>
  );
}

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Forms" component={ComposedFormsTab} />
      <Tabs.Screen name="Projects" component={ProjectsTab} />
      <Tabs.Screen name="Settings" component={ComposedSettingsTab} />
    </Tabs.Navigator>
  );
}
