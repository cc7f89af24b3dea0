/* eslint-disable lingui/no-unlocalized-strings -- Route names. */
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { BackupScreen, SetupFileScreen, ThisPhoneScreen } from '../features/backup';
import { BillingDefaultsScreen, BookkeepingScreen } from '../features/billing';
import {
  CompanyProfileScreen,
  NumberingScreen,
  PricingScreen,
  SendingScreen,
} from '../features/company';
import { CrashReportsScreen } from '../features/crash-reports';
import { HistoryEntryScreen, HistoryScreen, PreviewScreen } from '../features/delivery';
import { ExportRecordsScreen } from '../features/export';
import { ChecklistEditorScreen, ChecklistsScreen, WeeklyHoursScreen } from '../features/form-types';
import {
  FormEditorScreen,
  NewFormScreen,
  NewInvoiceScreen,
  ProjectFormsScreen,
} from '../features/forms';
import { LanguageScreen } from '../features/language';
import { PriceEditorScreen, PriceListScreen } from '../features/price-list';
import { ProjectEditorScreen } from '../features/projects';
import { SignScreen } from '../features/signatures';
import { StartDayCard, StartDayScreen } from '../features/start-day';
import type { RouteProps, StackRoutes } from '../navigation';
import { nightPalette, usePalette } from '../theme';
import { HomeTabs } from './HomeTabs';

const Routes = createNativeStackNavigator<StackRoutes>();

function ComposedProjectScreen(props: RouteProps<'ProjectForms'>): ReactElement {
  return <ProjectFormsScreen {...props} notice={<StartDayCard {...props.route.params} />} />;
}

export function ScreenStack(): ReactElement {
  const palette = usePalette();
  const dark = palette === nightPalette;
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: palette.background },
    }),
    [dark, palette],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <Routes.Navigator screenOptions={{ headerShown: false }}>
        <Routes.Screen name="Tabs" component={HomeTabs} />
        <Routes.Screen name="NewForm" component={NewFormScreen} />
        <Routes.Screen name="NewInvoice" component={NewInvoiceScreen} />
        <Routes.Screen name="FormEditor" component={FormEditorScreen} />
        <Routes.Screen
          name="Sign"
          component={SignScreen}
          options={{ presentation: 'fullScreenModal', gestureEnabled: false }}
        />
        <Routes.Screen name="Preview" component={PreviewScreen} />
        <Routes.Screen name="History" component={HistoryScreen} />
        <Routes.Screen name="HistoryEntry" component={HistoryEntryScreen} />
        <Routes.Screen name="WeeklyHours" component={WeeklyHoursScreen} />
        <Routes.Screen name="Checklists" component={ChecklistsScreen} />
        <Routes.Screen name="ChecklistEditor" component={ChecklistEditorScreen} />
        <Routes.Screen name="ProjectForms" component={ComposedProjectScreen} />
        <Routes.Screen name="StartDay" component={StartDayScreen} />
        <Routes.Screen name="ExportRecords" component={ExportRecordsScreen} />
        <Routes.Screen name="ProjectEditor" component={ProjectEditorScreen} />
        <Routes.Screen name="CrashReports" component={CrashReportsScreen} />
        <Routes.Screen name="CompanyProfile" component={CompanyProfileScreen} />
        <Routes.Screen name="Pricing" component={PricingScreen} />
        <Routes.Screen name="PriceList" component={PriceListScreen} />
        <Routes.Screen name="PriceEditor" component={PriceEditorScreen} />
        <Routes.Screen name="BillingDefaults" component={BillingDefaultsScreen} />
        <Routes.Screen name="Bookkeeping" component={BookkeepingScreen} />
        <Routes.Screen name="Numbering" component={NumberingScreen} />
        <Routes.Screen name="Sending" component={SendingScreen} />
        <Routes.Screen name="Language" component={LanguageScreen} />
        <Routes.Screen name="Backup" component={BackupScreen} />
        <Routes.Screen name="SetupFile" component={SetupFileScreen} />
        <Routes.Screen name="ThisPhone" component={ThisPhoneScreen} />
      </Routes.Navigator>
    </NavigationContainer>
  );
}
