import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Forms: undefined;
  Projects: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewForm: { projectId?: string };
  /** `sourceId` is the one form that starts selected. */
  NewInvoice: { sourceId?: string };
  /** Each new `focusRequest` object moves to the field with that dotted name. */
  FormEditor: { formId: string; focusRequest?: { fieldName?: string } };
  /**
   * `signatureId` starts on that crew member, not on the first who has yet to sign. With
   * `secondFormId`, each person signs both crew forms at once.
   */
  Sign: { formId: string; signatureId?: string; secondFormId?: string };
  StartDay: { assessmentId: string; meetingId: string };
  Preview: { formId: string };
  History: { formId: string };
  /** `entryId` is that of a sent copy or of another version. */
  HistoryEntry: { formId: string; entryId: string };
  /** Shows the week that contains `date`, or else the current one. */
  WeeklyHours: { date?: string };
  Checklists: undefined;
  /** Edits the user's checklist `templateId`, or copies the built-in one. Without it, adds one. */
  ChecklistEditor: { templateId?: string };
  ProjectForms: { projectId: string };
  /** With an id, that project starts as the only one ticked. */
  ExportRecords: { projectId?: string };
  /** Without an id it adds a project. */
  ProjectEditor: { projectId?: string };
  CompanyProfile: undefined;
  Pricing: undefined;
  BillingDefaults: undefined;
  Bookkeeping: undefined;
  PriceList: undefined;
  /** Without an id it adds a price, which starts as a labour rate if `isLabour`. */
  PriceEditor: { priceId?: string; isLabour?: boolean };
  Numbering: undefined;
  Sending: undefined;
  Language: undefined;
  Backup: undefined;
  SetupFile: undefined;
  ThisPhone: undefined;
  CrashReports: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
