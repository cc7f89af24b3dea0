export { GlyphButton, PushButton } from './buttons';
export {
  Callout,
  GroupHeading,
  IconRow,
  LinkRow,
  Panel,
  PressableCard,
  TitledGroup,
} from './cards';
export { Pill, PillGroup, TintTag, type Tint } from './chips';
export { DateRangeChip, DateRangeField, DateRangeInputs } from './dates/DateRangePickers';
export { DrawingView } from './DrawingView';
export { EaselStage } from './EaselStage';
export { EditPage } from './editing/EditPage';
export type { EditPlan } from './editing/useEditPage';
export {
  EditorScopeContext,
  useEditorScope,
  type EditorScope,
  type EditorSectionProps,
  type FormTypeModule,
} from './editorScope';
export { useBoundField, useDerivedFieldValue, useFieldValue } from './fields/fieldHooks';
export {
  FieldStoreContext,
  useFieldStore,
  useFieldWriter,
  type FieldStore,
} from './fields/FieldStore';
export { HookFormProvider } from './fields/HookFormProvider';
export { PinnedTextScope, useFontScale, useIsSingleColumn } from './fontScale';
export { Glyph, GlyphTile, type GlyphShape } from './Glyph';
export { ChoiceField, TickField, TickRow, TicksField } from './inputs/choices';
export { DateBox } from './inputs/DateBox';
export { DateField } from './inputs/DateField';
export { EmailField } from './inputs/EmailField';
export { FocusContext, FocusRequests, useFocusRequest } from './inputs/focusRequests';
export { InlineLabel, Labelled } from './inputs/Labelled';
export { languageChoices, LanguagePills } from './inputs/LanguagePills';
export { MoreDetails } from './inputs/MoreDetails';
export { NumberField } from './inputs/NumberField';
export { OptionMenu, type Choice } from './inputs/OptionMenu';
export { SearchBox } from './inputs/SearchBox';
export { PickField, SelectBox } from './inputs/selects';
export { SelectChip } from './inputs/SelectChip';
export { TextBox } from './inputs/TextBox';
export { TextField, type TextFieldProps } from './inputs/TextField';
export { useChoices } from './inputs/useChoices';
export { useScrollOnFocusRequest } from './inputs/useFieldFocus';
export { Cells } from './layout/Cells';
export { FormScreenFrame } from './layout/FormScreenFrame';
export { DetailHeading, TabHeading } from './layout/headers';
export { ActionBar, ScreenFrame } from './layout/ScreenFrame';
export { ScrollBody, ScrollToContext } from './layout/ScrollBody';
export { BlankSlate, Waiting, WhenLoaded } from './layout/states';
export { TileList } from './layout/TileList';
export { useIsKeyboardCrowding } from './layout/useIsKeyboardCrowding';
export { DialogHost, DialogOutlet, useAskUser, useShowDialog } from './overlays/DialogHost';
export { MoreMenu } from './overlays/MoreMenu';
export { BottomSheet, FullSheet, MenuSheet, type MenuChoice } from './overlays/sheets';
export { useAttempt } from './overlays/useAttempt';
export { useCancellableTask, type TaskContext } from './overlays/useCancellableTask';
export { useDoubleTapGuard } from './overlays/useDoubleTapGuard';
export { useFormPrompts, useReviewDialog } from './overlays/useFormPrompts';
export { usePickedPaths } from './overlays/usePickedPaths';
export { ProgressLine } from './ProgressLine';
export { ProgressOverlay } from './ProgressOverlay';
export { CompactRowList } from './rows/CompactRowList';
export { PressableText } from './rows/PressableText';
export { RowLead } from './rows/RowInputs';
export { RowList } from './rows/RowList';
export type { RowFieldsProps, RowKind, RowLineProps, RowMessages } from './rows/rowTypes';
export { useRowList, type RowListControl } from './rows/useRowList';
export { dayPickerToken, formTypesToken } from './serviceTokens';
export { StoredImage } from './StoredImage';
export { SuggestionField } from './suggestions/SuggestionField';
export { Txt } from './Txt';
